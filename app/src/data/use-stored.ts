import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { KeyValueStore } from '../device/storage';
import { useSession } from './session';

const KEPT_AT_SIGN_IN = ['search-point', 'unmet-searches'];

/**
 * State that outlives a restart and goes at sign-out. It is undefined until read, and null if never set.
 * A guest's is only in memory, and most of it goes at sign-in.
 */
export function useStored<Value>(name: string): [Value | null | undefined, (value: Value) => void] {
  const storage = useSession().account?.storage;
  const client = useQueryClient();
  const queryKey = ['stored', name];
  const { data, isError } = useQuery({
    queryKey,
    queryFn: async () => JSON.parse((await storage?.getItem(name)) ?? 'null') as Value | null,
    networkMode: 'always',
    staleTime: 'static',
    ...(!storage && { initialData: null, gcTime: Infinity }),
  });

  function store(value: Value): void {
    client.setQueryData(queryKey, () => value);
    // On a full disk the value still holds until the app closes.
    storage?.setItem(name, JSON.stringify(value)).catch(() => {});
  }
  return [isError ? null : data, store];
}

/** So that someone who looked around first is not asked again where they are. */
export async function keepGuestState(guest: QueryClient, account: KeyValueStore): Promise<void> {
  for (const name of KEPT_AT_SIGN_IN) {
    const value = guest.getQueryData(['stored', name]);
    if (value) await account.setItem(name, JSON.stringify(value));
  }
}
