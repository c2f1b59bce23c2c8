import type { ReactNode } from 'react';

import type { QueryState } from '@/hooks/useRecordQuery';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { NotFoundState } from './NotFoundState';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** Shown above the loading, error and not-found states, for a header that needs the data. */
  fallbackHeader?: ReactNode;
  children: (data: Data) => ReactNode;
}

function QueryFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  return query.data === null ? <NotFoundState /> : <LoadingState />;
}

/** Renders a query's data, or else its loading, error or not-found (null data) state. */
export function QueryContent<Data>({
  query,
  fallbackHeader,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <>
      {fallbackHeader}
      <QueryFallback query={query} />
    </>
  );
}
