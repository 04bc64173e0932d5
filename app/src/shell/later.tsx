import { useQuery } from '@tanstack/react-query';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { ErrorState } from '../ui/error-state';
import { Screen } from '../ui/screen';
import { Skeleton } from '../ui/skeleton';

type LaterScreens = typeof import('./later-screens');

let fetched: LaterScreens | undefined;

async function fetchScreens(): Promise<LaterScreens> {
  return (fetched = await import('./later-screens'));
}

/** Fetches them once the first screen is up, so that no tap waits for them. */
export function usePrefetchLaterScreens(): void {
  useEffect(() => void fetchScreens().catch(() => {}), []);
}

/** The route of a screen that a browser fetches after the first. React's `lazy` would remember a failure for good. */
export function later(name: keyof LaterScreens): ComponentType {
  return function Later(): ReactNode {
    const { data, isError, refetch } = useQuery({
      queryKey: ['later screens'],
      queryFn: fetchScreens,
      initialData: fetched,
      staleTime: Infinity,
      structuralSharing: false,
      networkMode: 'always',
      refetchOnReconnect: true,
    });
    const Fetched = data?.[name];
    if (Fetched) return <Fetched />;
    return <Screen>{isError ? <ErrorState error={null} onRetry={refetch} /> : <Skeleton />}</Screen>;
  };
}
