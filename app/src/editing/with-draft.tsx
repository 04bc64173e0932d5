import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccount } from '../data/session';
import { LoadingScreen } from '../ui/loading-screen';

export interface FormDraft<Values> {
  /** What was left unsent when the form opened. */
  left: Values | null;
  keep: (values: Values) => void;
  discard: () => void;
}

export interface DraftIdentity {
  name: string;
  /** What the draft was written upon, such as the last thing sent. Once that has changed, it is out of date. */
  basis: string;
}

interface WithDraftProps<Values> extends DraftIdentity {
  children: (draft: FormDraft<Values>) => ReactNode;
}

/** Waits for a form's unsent values, which outlive a restart and go at sign-out. */
export function WithDraft<Values>({ name, basis, children }: WithDraftProps<Values>): ReactNode {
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
  if (isPending) return <LoadingScreen />;

  return children({
    left: data?.basis === basis ? data.values : null,
    // A full disk must not stop the form.
    keep: (values) => void storage.setItem(key, JSON.stringify({ basis, values })).catch(() => {}),
    discard: () => void storage.removeItem(key).catch(() => {}),
  });
}
