import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Language } from '@tradesman/contract/text/language';
import type { ComponentProps, ComponentType, ReactNode } from 'react';
import { useFormats } from '../text/formats';
import { fetchAllSentences } from '../text/translator';
import { ErrorState } from '../ui/error-state';
import { Screen } from '../ui/screen';
import { Skeleton } from '../ui/skeleton';

type LaterScreens = typeof import('./later-screens');
type Name = keyof LaterScreens;
type Later<N extends Name> = ComponentType<ComponentProps<LaterScreens[N]> & object>;

const fetched: Partial<Record<Language, LaterScreens>> = {};

/** All that a browser fetches after the entry. A phone has it in its one bundle. */
export async function fetchLaterScreens(language: Language): Promise<LaterScreens> {
  fetched[language] ??= (await Promise.all([import('./later-screens'), fetchAllSentences(language)]))[0];
  return fetched[language];
}

/** React's `lazy` would remember a failure for good. */
function useLaterScreens(): UseQueryResult<LaterScreens> {
  const { language } = useFormats();
  return useQuery({
    queryKey: ['later screens'],
    queryFn: () => fetchLaterScreens(language),
    initialData: fetched[language],
    staleTime: Infinity,
    structuralSharing: false,
    networkMode: 'always',
    refetchOnReconnect: true,
  });
}

/** A screen that comes after the entry. */
export function later<N extends Name>(name: N): Later<N> {
  return laterPart(name, <AwaitedScreen />);
}

/** The same for a part of a layout, such as the tab bar. */
export function laterPart<N extends Name>(name: N, meanwhile: ReactNode = null): Later<N> {
  return function LaterPart(props): ReactNode {
    const Fetched = useLaterScreens().data?.[name] as ComponentType<object> | undefined;
    return Fetched ? <Fetched {...props} /> : meanwhile;
  };
}

function AwaitedScreen(): ReactNode {
  const { isError, refetch } = useLaterScreens();
  return <Screen>{isError ? <ErrorState error={null} onRetry={refetch} /> : <Skeleton />}</Screen>;
}
