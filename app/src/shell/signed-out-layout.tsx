import { Redirect, Stack, useGlobalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSession } from '../data/session';

// Only a path inside the app, so that no link can send a user elsewhere after signing in.
const OWN_PATH = /^(\/[\w-]+)+$/;

export function SignedOutLayout(): ReactNode {
  const { account } = useSession();
  const { next } = useGlobalSearchParams<{ next?: string }>();
  // Kept here, since the parameter goes as the user moves on from Welcome.
  const [destination, setDestination] = useState('/');
  if (typeof next === 'string' && next !== destination && OWN_PATH.test(next)) setDestination(next);

  return account ? (
    <Redirect href={destination} withAnchor />
  ) : (
    <Stack screenOptions={{ headerShown: false }} />
  );
}
