import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { Database } from '@/services/database/database';

import { useIsVisible } from './useIsVisible';
import { useServices } from './useServices';

/** The part of a query that a screen renders. `data` is null for a missing record. */
export interface QueryState<Data> {
  data: Data | null | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/**
 * A database query that runs again whenever any record changes, locally or through a merge. In a
 * hidden screen or tab it keeps its data, and runs again once that is visible.
 */
export function useRecordQuery<Data>(
  key: readonly unknown[],
  readData: (database: Database) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn' | 'enabled'>,
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    ...options,
    queryKey: ['records', ...key],
    queryFn: () => readData(database),
    enabled: useIsVisible(),
  });
}
