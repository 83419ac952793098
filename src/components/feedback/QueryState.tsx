import type { ReactNode } from 'react';

import { hasErrorStatus } from '../../api';
import { RowsSkeleton } from './Skeleton';
import { ErrorState } from './StateView';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  /** Shown on a 404, even over cached data. */
  notFound?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, offline or error state. Cached data outlives a failure. */
export function QueryState<Data>({
  query,
  skeleton = <RowsSkeleton />,
  notFound,
  children,
}: QueryStateProps<Data>) {
  if (notFound && hasErrorStatus(query.error, 404)) return notFound;
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
