import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Redirect, router, Stack, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useKeepUserInStep } from '../data/account';
import { useCountUsage } from '../data/monitoring';
import { offlineCacheOf } from '../data/offline-cache';
import { createQueryClient } from '../data/query-client';
import { useAccount, useSession } from '../data/session';
import { LiveUpdates } from '../modules/notifications/live-updates';
import { SuspensionFrame } from '../modules/people/account/suspension-frame';

export function SignedInLayout(): ReactNode {
  const { account } = useSession();
  // A link that is opened while signed out is followed after signing in. A screen left by signing out is not.
  const [arrivedSignedOut] = useState(!account);
  if (!account) return arrivedSignedOut ? <SignInFirst /> : <Redirect href="/welcome" />;
  return (
    <AccountQueries key={account.token}>
      <Screens />
    </AccountQueries>
  );
}

function SignInFirst(): ReactNode {
  const [next] = useState(usePathname());
  return <Redirect href={next === '/' ? '/welcome' : `/welcome?next=${encodeURIComponent(next)}`} />;
}

/** Each sign-in has a cache of its own, so nothing of one account can show in another. */
function AccountQueries({ children }: { children: ReactNode }): ReactNode {
  const account = useAccount();
  const { clock } = useSession();
  const [client] = useState(() => createQueryClient(clock));
  const [persistOptions] = useState(() => offlineCacheOf(account));
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}

/** The redirect after signing in asks for the tabs behind its screen, and the router leaves that in the address. */
function DropAnchorFlag(): null {
  const flagged = useGlobalSearchParams().initial !== undefined;
  useEffect(() => {
    if (flagged) router.setParams({ initial: undefined });
  }, [flagged]);
  return null;
}

function Screens(): ReactNode {
  useKeepUserInStep();
  useCountUsage('app_opened');
  return (
    <>
      <SuspensionFrame>
        <Stack screenOptions={{ headerShown: false }} />
      </SuspensionFrame>
      <LiveUpdates />
      <DropAnchorFlag />
    </>
  );
}
