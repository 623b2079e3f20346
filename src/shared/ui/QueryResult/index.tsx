import type { ReactNode } from 'react';

import { ErrorState } from '../ErrorState';
import { Skeleton } from '../Skeleton';

interface QueryResultProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  errorMessage?: string;
}

/** Renders the loading and error states of a React Query result, and `children` for its data. */
export function QueryResult<Data>({
  query,
  children,
  skeleton = <Skeleton />,
  errorMessage,
}: QueryResultProps<Data>): ReactNode {
  if (query.isError) return <ErrorState message={errorMessage} onRetry={() => query.refetch()} />;
  return query.data === undefined ? skeleton : children(query.data);
}
