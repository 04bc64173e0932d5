import type { User } from '@tradesman/contract/api/account';
import type { SignedIn } from '@tradesman/contract/api/auth';
import { createContext, use, useSyncExternalStore } from 'react';
import type { Api } from './client';
import type { ServerClock } from './server-clock';
import type { StoredAccount } from './stored-account';

export interface Session {
  /** Null while signed out. */
  account: StoredAccount | null;
  api: Api;
  clock: ServerClock;
  /** Takes the answer to a sign-in or sign-up. The sign-in screens then close by themselves. */
  signIn: (signedIn: SignedIn) => Promise<void>;
  /** Wipes the device with or without a connection, and tells the server as soon as it can. */
  signOut: () => Promise<void>;
  updateUser: (user: User) => void;
  /** Welcome takes the place of the first tab, until a guest asks to look around. */
  isWelcomeDue: boolean;
  skipWelcome: () => void;
}

export const SessionContext = createContext<Session>(null as never);

export function useSession(): Session {
  return use(SessionContext);
}

/** For screens that only show while signed in. */
export function useAccount(): StoredAccount {
  const { account } = useSession();
  if (!account) throw new Error('This screen’s route belongs in the (signed-in) folder.');
  return account;
}

export function useUser(): User {
  return useAccount().user;
}

/** For screens that guests see too. */
export function useUserIfAny(): User | undefined {
  return useSession().account?.user;
}

/** The server's time, to within a few seconds. */
export function useNow(): Date {
  const { clock } = useSession();
  return useSyncExternalStore(clock.subscribe, clock.coarseNow);
}
