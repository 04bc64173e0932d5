import type { User } from '@tradesman/contract/api/account';
import type { SignedIn } from '@tradesman/contract/api/auth';
import type { Device } from '../device/device';
import type { KeyValueStore } from '../device/storage';

export const TOKEN_KEY = 'token';
/** Whatever is stored under it goes at the next sign-in or sign-out. */
export const ACCOUNT_PREFIX = 'account.';
const USER_KEY = 'user';

/** What this device keeps of the account that is signed in. */
export interface StoredAccount extends SignedIn {
  /** For whatever must outlive a restart and go at sign-out. */
  storage: KeyValueStore;
  wipe: () => Promise<void>;
}

export async function loadAccount(device: Device): Promise<StoredAccount | null> {
  const [token, user] = await Promise.all([
    device.secrets.getItem(TOKEN_KEY),
    device.storage.getItem(ACCOUNT_PREFIX + USER_KEY),
  ]);
  if (token && user) return open(device, { token, user: JSON.parse(user) as User });
  // On iOS a token can outlive an uninstall, and a backup restores everything but the token.
  if (token || user) await removeStored(device);
  // Android cannot drop its push token offline, so the last sign-out may have left it.
  device.alerts.forget().catch(() => {});
  return null;
}

export async function saveAccount(device: Device, signedIn: SignedIn): Promise<StoredAccount> {
  await removeStored(device);
  const account = open(device, signedIn);
  await Promise.all([device.secrets.setItem(TOKEN_KEY, account.token), saveUser(account, account.user)]);
  return account;
}

export function saveUser({ storage }: StoredAccount, user: User): Promise<void> {
  return storage.setItem(USER_KEY, JSON.stringify(user));
}

function open(device: Device, signedIn: SignedIn): StoredAccount {
  let wiped = false;
  return {
    ...signedIn,
    storage: {
      getItem: (key) => device.storage.getItem(ACCOUNT_PREFIX + key),
      removeItem: (key) => device.storage.removeItem(ACCOUNT_PREFIX + key),
      async setItem(key, value) {
        // A save that was waiting its turn must not bring data back after the wipe.
        if (!wiped) await device.storage.setItem(ACCOUNT_PREFIX + key, value);
      },
    },
    async wipe() {
      if (wiped) return;
      wiped = true;
      // Another browser tab may have signed in again since, and what is stored is then that account's.
      const storedToken = await device.secrets.getItem(TOKEN_KEY);
      if (storedToken && storedToken !== signedIn.token) return;
      const { alerts, photos, files } = device;
      await Promise.allSettled([removeStored(device), alerts.forget(), photos.forget(), files.forget()]);
    },
  };
}

async function removeStored({ secrets, storage }: Device): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ACCOUNT_PREFIX));
  await Promise.all([secrets.removeItem(TOKEN_KEY), ...keys.map((key) => storage.removeItem(key))]);
}
