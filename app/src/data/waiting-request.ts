import { useQuery, useQueryClient } from '@tanstack/react-query';
import { MINUTE } from '@tradesman/contract/rules/durations';
import { router, useNavigation, useRoute } from 'expo-router';
import { useDevice, type Device } from '../device/device';
import { ACCOUNT_PREFIX } from './stored-account';

const KEY = `${ACCOUNT_PREFIX}waiting-request`;
const KEPT_FOR = 30 * MINUTE;

/** A guest's booking request or enquiry, while they sign up or in. */
export interface WaitingRequest<Form> {
  /** The route of its form. */
  path: string;
  /** Who and when, in words. */
  summary: string;
  form: Form;
  photoUrls: string[];
}

interface Kept<Form> extends WaitingRequest<Form> {
  routeKey: string;
  until: number;
}

interface Waiting<Form> {
  /** Undefined until read. */
  request: WaitingRequest<Form> | null | undefined;
  /** Whether the screen on which it was written is still in the stack, which it is not after a restart. */
  isFormOpen: boolean;
  keep: (request: WaitingRequest<Form>) => void;
  forget: () => void;
  reopenForm: () => void;
}

// Signing in replaces the cache, the screens' state and what the device stores, so this is what crosses over.
// The stored copy is for a phone that closes the app while its owner fetches a password or a reset code.
let inMemory: Kept<unknown> | null = null;

export function useWaitingRequest<Form>(): Waiting<Form> {
  const { storage } = useDevice();
  const client = useQueryClient();
  const navigation = useNavigation();
  const route = useRoute();
  const isOpen = ({ routeKey }: Kept<unknown>): boolean =>
    !!navigation.getState()?.routes.some(({ key }) => key === routeKey);

  const { data: request } = useQuery({
    queryKey: [KEY],
    async queryFn() {
      inMemory ??= await readStored(storage).catch(() => null);
      if (inMemory && inMemory.until < Date.now() && !isOpen(inMemory)) forget();
      return inMemory as Kept<Form> | null;
    },
    networkMode: 'always',
    gcTime: 0,
  });

  function forget(): void {
    client.setQueryData([KEY], (inMemory = null));
    removeStored(storage).catch(() => {});
  }

  const isFormOpen = !!request && isOpen(request);
  return {
    request,
    isFormOpen,
    forget,
    keep(written) {
      inMemory = { ...written, routeKey: route.key, until: Date.now() + KEPT_FOR };
      client.setQueryData([KEY], inMemory);
      // On a full disk it still holds until the app closes.
      store(storage, inMemory).catch(() => {});
    },
    reopenForm() {
      if (request && !isFormOpen) router.push(request.path);
    },
  };
}

type Storage = Device['storage'];

/** Each photo has a key of its own, since Android cannot read back a value of over 2 MB. */
async function store(storage: Storage, { photoUrls, ...rest }: Kept<unknown>): Promise<void> {
  await removeStored(storage);
  await storage.setItem(KEY, JSON.stringify(rest));
  for (const [index, url] of photoUrls.entries()) await storage.setItem(`${KEY}.${index}`, url);
}

async function readStored(storage: Storage): Promise<Kept<unknown> | null> {
  const [rest, ...photos] = await Promise.all(
    (await storedKeys(storage)).map((key) => storage.getItem(key).catch(() => null)),
  );
  return rest
    ? { ...(JSON.parse(rest) as Kept<unknown>), photoUrls: photos.filter((url) => url !== null) }
    : null;
}

async function removeStored(storage: Storage): Promise<void> {
  await Promise.all((await storedKeys(storage)).map((key) => storage.removeItem(key)));
}

async function storedKeys(storage: Storage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY)).sort();
}
