import { MutationCache, QueryClient } from '@tanstack/react-query';

import { showErrorToast } from './toastStore';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Set it when the screen displays the error. Any other failed mutation shows a toast. */
      hasInlineError?: boolean;
    };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local: it is available offline and changes only when the database says so.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.hasInlineError) showErrorToast(error);
      },
    }),
  });
}
