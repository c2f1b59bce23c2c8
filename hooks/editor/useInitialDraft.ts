import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Draft } from '@/models/draft';
import type { Services } from '@/services/services';

/** Loads the draft once per screen and `key`. A cached draft would overwrite newer text. */
export function useInitialDraft(
  key: readonly unknown[],
  loadDraft: (services: Services) => Promise<Draft | null>,
): UseQueryResult<Draft | null> {
  const services = useServices();
  return useQuery({
    queryKey: ['initialDraft', useId(), ...key],
    queryFn: () => loadDraft(services),
    staleTime: 'static',
    gcTime: 0,
  });
}
