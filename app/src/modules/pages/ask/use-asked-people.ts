import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import type { Position } from '@tradesman/contract/rules/distance';
import { serves } from '@tradesman/contract/rules/service-area';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../../data/client';
import { useTradespeople } from '../../../data/tradespeople';

export interface AskedPerson {
  id: string;
  name: string;
  profile: Tradesperson | undefined;
  /** Why they cannot be asked. */
  obstacle: string | undefined;
}

/** A refusal has the profiles read again, so an obstacle that is new shows here too. */
export function useAskedPeople(ids: string[], address: Position | undefined): AskedPerson[] {
  const { t } = useTranslation('bookings', { keyPrefix: 'noSlots.why' });
  const reads = useTradespeople(ids);
  return ids.map((id, index) => {
    const { data: profile, error } = reads[index] ?? {};
    const person = { id, profile, name: profile?.displayName ?? '…' };
    if (failedWith(error, 'not_found') || profile?.bookable === false)
      return { ...person, obstacle: t('not_bookable') };
    const isTooFar = profile && address && !serves(profile, address);
    return { ...person, obstacle: isTooFar ? t('outside_area') : undefined };
  });
}
