import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { offlineCacheOf } from './offline-cache';
import { createQueryClient } from './query-client';
import { useSession, type Session } from './session';
import { keepGuestState } from './use-stored';

interface Cache {
  token: string | undefined;
  queryClient: ReturnType<typeof createQueryClient>;
  /** A guest's cache is never stored. */
  stored: ReturnType<typeof offlineCacheOf> | null;
  /** Takes over from the guest who has just signed in. */
  inherit?: () => Promise<void>;
}

function newCache({ account, clock }: Session, last?: Cache): Cache {
  const guest = last?.token ? undefined : last?.queryClient;
  return {
    token: account?.token,
    queryClient: createQueryClient(clock),
    stored: account && offlineCacheOf(account),
    ...(account && guest && { inherit: () => keepGuestState(guest, account.storage) }),
  };
}

/**
 * Each sign-in, and each spell as a guest, has a cache of its own, so nothing of one can show in another.
 * `PersistQueryClientProvider` would have to be mounted again for each, and the navigator with it.
 */
export function SessionQueries({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const [cache, setCache] = useState(() => newCache(session));
  if (cache.token !== session.account?.token) setCache(newCache(session, cache));
  const [restored, setRestored] = useState<Cache>();
  const isRestoring = !!cache.stored && restored !== cache;

  useEffect(() => {
    if (!cache.stored) return undefined;
    const options = { ...cache.stored, queryClient: cache.queryClient };
    if (!isRestoring) return persistQueryClientSubscribe(options);
    const goOn = (): void => setRestored(cache);
    void Promise.allSettled([persistQueryClientRestore(options), cache.inherit?.()]).then(goOn);
    return undefined;
  }, [cache, isRestoring]);

  return (
    <QueryClientProvider client={cache.queryClient}>
      <IsRestoringProvider value={isRestoring}>{children}</IsRestoringProvider>
    </QueryClientProvider>
  );
}
