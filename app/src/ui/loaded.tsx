import type { ReactNode } from 'react';
import { ErrorState } from './error-state';
import { Skeleton } from './skeleton';

/** What is needed of a TanStack query's result. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

interface LoadedProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Without it, only the wait or the failure shows. */
  children?: (data: Data) => ReactNode;
}

/** A skeleton, then the content. A failure offers Retry, and leaves whatever was already shown. */
export function Loaded<Data>({ query, skeleton = <Skeleton />, children }: LoadedProps<Data>): ReactNode {
  const { data, error, isPaused, refetch } = query;
  if (data === undefined)
    return error || isPaused ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
  return (
    <>
      {error && !isPaused && <ErrorState compact error={error} onRetry={refetch} />}
      {children?.(data)}
    </>
  );
}
