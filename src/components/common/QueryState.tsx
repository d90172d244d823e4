import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch(): unknown };
  skeletonHeights?: number[];
  errorTitle?: string;
  children(data: Data): ReactNode;
}

/** Renders a query's data once it has any, and its skeleton or error until then. */
export function QueryState<Data>({
  query,
  skeletonHeights,
  errorTitle,
  children,
}: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} title={errorTitle} onRetry={() => query.refetch()} />;
  }
  return <Skeleton heights={skeletonHeights} />;
}
