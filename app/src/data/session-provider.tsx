import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device';
import { useFormats } from '../text/formats';
import { createClient } from './client';
import { useWatchConnection } from './connection';
import { entryApi } from './entry-endpoints';
import { ServerClock } from './server-clock';
import { SessionContext, type Session } from './session';
import { loadAccount, saveAccount, saveUser, type StoredAccount } from './stored-account';
import { noteSignOut, useFinishSignOuts } from './unfinished-sign-outs';

/** Renders nothing until it knows who is signed in, so that no screen flashes by. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const { language } = useFormats();
  const { t } = useTranslation();
  const [clock] = useState(() => new ServerClock());
  const [account, setAccount] = useState<StoredAccount | null>();
  const [skippedWelcome, setSkippedWelcome] = useState(false);

  useWatchConnection();
  useEffect(() => {
    async function resume(): Promise<StoredAccount | null> {
      const stored = await loadAccount(device);
      if (stored) await clock.resumeFrom(stored.storage);
      return stored;
    }
    resume().then(setAccount, () => setAccount(null));
  }, [clock, device]);

  const session = useMemo((): Session => {
    // A late reply for an earlier sign-in must not touch the present one.
    function replaceAccount(next: StoredAccount | null): void {
      setAccount((present) => (present?.token === account?.token ? next : present));
    }
    async function leave(): Promise<void> {
      replaceAccount(null);
      await account?.wipe();
    }
    const api = createClient({
      serverUrl: device.serverUrl,
      network: device.network,
      token: account?.token,
      language,
      unreachableMessage: t('unreachable'),
      onServerTime: clock.set,
      onTokenRefused: () => void leave(),
    });
    return {
      account: account ?? null,
      api,
      clock,
      isWelcomeDue: !account && !skippedWelcome,
      skipWelcome: () => setSkippedWelcome(true),
      async signIn(signedIn) {
        const saved = await saveAccount(device, signedIn);
        clock.keepIn(saved.storage);
        setAccount(saved);
      },
      async signOut() {
        api(entryApi.signOut, {}).catch(() => {});
        // That request may never arrive, and the app may be closed before it is known to have failed.
        if (account) await noteSignOut(device.storage, account.token).catch(() => {});
        await leave();
      },
      updateUser(user) {
        if (!account) return;
        replaceAccount({ ...account, user });
        void saveUser(account, user);
      },
    };
  }, [account, clock, device, language, skippedWelcome, t]);
  useFinishSignOuts(session.api);

  return account !== undefined && <SessionContext value={session}>{children}</SessionContext>;
}
