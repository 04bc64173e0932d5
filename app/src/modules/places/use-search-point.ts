import { useSavedAddresses } from '../../data/account';
import { useStored } from '../../data/use-stored';
import type { Address } from './address';

interface SearchPoint {
  /** Undefined while it is being found out, and null if the user has yet to say. */
  point: Address | null | undefined;
  choose: (address: Address) => void;
}

/** Where Home searches: the place last chosen, or the default address if that was set since. */
export function useSearchPoint(): SearchPoint {
  const saved = useSavedAddresses();
  const [chosen, store] = useStored<{ address: Address; defaultId?: string }>('search-point');
  const home = saved.data?.items[0];
  const choose = (address: Address): void => store({ address, defaultId: home?.id });

  if (chosen === undefined || saved.isLoading) return { point: undefined, choose };
  if (home && home.id !== chosen?.defaultId) return { point: home, choose };
  if (!chosen?.address.id || !saved.data) return { point: chosen?.address ?? null, choose };
  // A saved address may have been edited or removed since it was chosen.
  return { point: saved.data.items.find(({ id }) => id === chosen.address.id) ?? home ?? null, choose };
}
