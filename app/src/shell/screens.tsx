import { router, Stack, useSegments } from 'expo-router';
import { Fragment, useEffect, useRef, type ReactNode } from 'react';
import { useKeepUserInStep } from '../data/account';
import { useCountUsage } from '../data/monitoring';
import { useSession } from '../data/session';
import { LiveUpdates } from '../modules/notifications/live-updates';
import { SuspensionFrame } from '../modules/people/account/suspension-frame';
import { SignInFirst } from '../modules/people/auth/sign-in-first';

/**
 * One stack holds every screen, so signing in closes the screens of `(signed-out)` and goes on from what lay behind
 * them. A screen of `(signed-in)` asks a guest to sign in. All start afresh when the account changes.
 */
export function Screens(): ReactNode {
  const token = useSession().account?.token;
  useCountUsage('app_opened');
  return (
    <>
      <SuspensionFrame>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) =>
            !token && route.name.startsWith('(signed-in)') ? (
              <SignInFirst />
            ) : (
              <Fragment key={token}>{children}</Fragment>
            )
          }
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Protected guard={!token}>
            <Stack.Screen name="(signed-out)/welcome" />
            <Stack.Screen name="(signed-out)/sign-in" />
            <Stack.Screen name="(signed-out)/sign-up" />
          </Stack.Protected>
        </Stack>
      </SuspensionFrame>
      {!!token && <WhileSignedIn key={token} />}
      <WelcomeAfterSignOut isSignedIn={!!token} />
    </>
  );
}

function WhileSignedIn(): ReactNode {
  useKeepUserInStep();
  return <LiveUpdates />;
}

/** Any screen but the tabs stays, since a link may have been opened with a token that has ended. */
function WelcomeAfterSignOut({ isSignedIn }: { isSignedIn: boolean }): null {
  const isOnTabs = useSegments()[0] === '(tabs)';
  const wasSignedIn = useRef(isSignedIn);
  useEffect(() => {
    if (wasSignedIn.current && !isSignedIn && isOnTabs) {
      if (router.canDismiss()) router.dismissAll();
      router.replace('/welcome');
    }
    wasSignedIn.current = isSignedIn;
  }, [isSignedIn, isOnTabs]);
  return null;
}
