import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../data/session';

export interface FormDraft<Values> {
  /** What was left unsent when the form opened. Undefined until that is known. */
  left: Values | null | undefined;
  keep: (values: Values) => void;
  discard: () => void;
}

/**
 * A form's unsent values, which outlive a restart and go at sign-out. `basis` names what they were written upon,
 * such as the last thing sent: once that has changed, the draft is out of date.
 */
export function useFormDraft<Values>(name: string, basis: string): FormDraft<Values> {
  const { storage } = useAccount();
  const key = `draft.${name}`;
  const { data, isPending } = useQuery({
    queryKey: ['stored', key],
    queryFn: async () =>
      JSON.parse((await storage.getItem(key)) ?? 'null') as { basis: string; values: Values } | null,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
  return {
    left: isPending ? undefined : data?.basis === basis ? data.values : null,
    // A full disk must not stop the form.
    keep: (values) => void storage.setItem(key, JSON.stringify({ basis, values })).catch(() => {}),
    discard: () => void storage.removeItem(key).catch(() => {}),
  };
}
