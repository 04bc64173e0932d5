import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useSession } from './session';

/**
 * State that outlives a restart and goes at sign-out. It is undefined until read, and null if never set.
 * A guest's is only in memory, and goes at sign-in.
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
