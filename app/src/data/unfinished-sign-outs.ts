import { SECOND } from '@tradesman/contract/rules/durations';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { useEffect } from 'react';
import { useDevice } from '../device/device';
import type { Storage } from '../device/storage';
import type { Api } from './client';
import { useOnline } from './connection';
import { entryApi } from './entry-endpoints';

const PREFIX = 'signedOut.';
const RETRY_EVERY = 15 * SECOND;

/** Keeps the token's hash, which can end its session but opens nothing for whoever has the device next. */
export async function noteSignOut(storage: Storage, token: string): Promise<void> {
  await storage.setItem(PREFIX + (await digestStringAsync(CryptoDigestAlgorithm.SHA256, token)), 'unsent');
}

/** Until the server hears of a sign-out, it goes on pushing to the device. Each sign-out brings a new `api`. */
export function useFinishSignOuts(api: Api): void {
  const { storage } = useDevice();
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    const attempt = (): void =>
      void finishSignOuts(storage, api).then(
        () => clearInterval(retries),
        () => {},
      );
    const retries = setInterval(attempt, RETRY_EVERY);
    attempt();
    return () => clearInterval(retries);
  }, [api, online, storage]);
}

async function finishSignOuts(storage: Storage, api: Api): Promise<void> {
  for (const key of await storage.getAllKeys()) {
    if (!key.startsWith(PREFIX)) continue;
    await api(entryApi.finishSignOut, { body: { tokenHash: key.slice(PREFIX.length) } });
    await storage.removeItem(key);
  }
}
