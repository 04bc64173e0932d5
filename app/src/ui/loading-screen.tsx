import type { ComponentProps, ReactNode } from 'react';
import { Loaded, type QueryState } from './loaded';
import { Screen } from './screen';

interface LoadingScreenProps extends Pick<ComponentProps<typeof Screen>, 'title' | 'back' | 'onRefresh'> {
  /** Left out for a wait that is too short for a skeleton, as for the device's storage. */
  query?: QueryState<unknown>;
}

/** Stands in for a screen until what it needs has been read. */
export function LoadingScreen({ query, ...screen }: LoadingScreenProps): ReactNode {
  return (
    <Screen back {...screen}>
      {query && <Loaded query={query} />}
    </Screen>
  );
}
