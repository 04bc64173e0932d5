import type { Booking } from '@tradesman/contract/api/bookings';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import type { Action } from '../bookings/action-button';
import { EditJobSheet } from './edit-job-sheet';
import { AddVisitSheet, MoveVisitSheet } from './visit-sheets';

const SHEETS = { move: MoveVisitSheet, edit: EditJobSheet, addVisit: AddVisitSheet };
type Change = keyof typeof SHEETS;

/** What a tradesperson can change without asking anyone. A customer's booking has none of it. */
export function useOwnJobActions(booking: Booking): Partial<Record<Change, Action>> & { sheet?: ReactNode } {
  const { t } = useTranslation('ownJobs');
  const online = useOnline();
  const [open, setOpen] = useState<Change>();
  if (!isOwnJob(booking)) return {};

  const opening = (change: Change, label: string): Action => ({
    label,
    disabled: !online,
    onPress: () => setOpen(change),
  });
  const OpenSheet = open && SHEETS[open];
  return {
    ...(isActive(booking.status) && { move: opening('move', t('visit.move')) }),
    edit: opening('edit', t('edit')),
    addVisit: opening('addVisit', t('visit.add')),
    sheet: OpenSheet && <OpenSheet booking={booking} onClose={() => setOpen(undefined)} />,
  };
}
