import { useState, type ReactNode } from 'react';
import type { QueryState } from '../ui/loaded';
import { LoadingScreen } from '../ui/loading-screen';

interface EditorLoaderProps<Data> {
  title: string;
  query: QueryState<Data> & { isFetchedAfterMount: boolean; isFetching: boolean };
  children: (data: Data) => ReactNode;
}

/** Waits for fresh data, since a form that began from the cache would save over what another device had changed. */
export function EditorLoader<Data>({ title, query, children }: EditorLoaderProps<Data>): ReactNode {
  const [opened, setOpened] = useState(false);
  const isFresh = query.isFetchedAfterMount && !query.isFetching;
  const data = opened || isFresh || query.isPaused ? query.data : undefined;
  if (data === undefined) return <LoadingScreen title={title} query={{ ...query, data }} />;
  if (!opened) setOpened(true);
  return children(data);
}
