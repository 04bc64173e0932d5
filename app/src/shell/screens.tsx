import { router, Stack, useSegments } from 'expo-router';
import { Fragment, useEffect, useRef, type ReactNode } from 'react';
import { useCountUsage } from '../data/use-count-usage';
import { useSession } from '../data/session';
import { TopBar } from '../ui/top-bar';
import { later, laterPart } from './later';
import { useWholeFirstEntry } from './use-whole-first-entry';

const SignInFirst = later('SignInFirst');
const SuspensionBanner = laterPart('SuspensionBanner');
const WhileSignedIn = laterPart('WhileSignedIn');

/**
 * One stack holds every screen, so signing in closes the screens of `(signed-out)` and goes on from what lay behind
 * them. A screen of `(signed-in)` asks a guest to sign in. All start afresh when the account changes.
 */
export function Screens(): ReactNode {
  const { token, user } = useSession().account ?? {};
  useCountUsage('app_opened');
  useWholeFirstEntry();
  return (
    <>
      <TopBar tone="danger" content={!!user?.suspensionReason && <SuspensionBanner />}>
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
      </TopBar>
      {!!token && <WhileSignedIn key={token} />}
      <WelcomeAfterSignOut isSignedIn={!!token} />
    </>
  );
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
