import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { createQueryClient } from '@/hooks/createQueryClient';
import { useServices } from '@/hooks/useServices';

/** A query whose key starts with a `ChangeTopic` is invalidated by each commit on that topic. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { database } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => database.subscribe((topic) => void queryClient.invalidateQueries({ queryKey: [topic] })),
    [database, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
