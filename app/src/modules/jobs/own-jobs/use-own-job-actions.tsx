import type { Booking } from '@tradesman/contract/api/bookings';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { isStillToDo } from '@tradesman/contract/rules/job-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useJob } from '../../../data/jobs';
import { useNow } from '../../../data/session';
import type { Action } from '../bookings/action-button';
import { EndJobSheet } from '../end-job-sheet';
import { EditJobSheet } from './edit-job-sheet';
import { AddVisitSheet, MoveVisitSheet } from './visit-sheets';

const SHEETS = { move: MoveVisitSheet, edit: EditJobSheet, addVisit: AddVisitSheet };
type Change = keyof typeof SHEETS | 'cancelAll';

/** What a tradesperson can change without asking anyone. A customer's booking has none of it. */
export function useOwnJobActions(booking: Booking): Partial<Record<Change, Action>> & { sheet?: ReactNode } {
  const { t } = useTranslation(['ownJobs', 'enquiries']);
  const now = useNow();
  const online = useOnline();
  const job = useJob(booking.jobId, isOwnJob(booking)).data;
  const [open, setOpen] = useState<Change>();
  if (!isOwnJob(booking)) return {};

  const opening = (change: Change, label: string): Action => ({
    label,
    disabled: !online,
    onPress: () => setOpen(change),
  });
  const close = (): void => setOpen(undefined);
  function sheetFor(change: Change): ReactNode {
    if (change === 'cancelAll') return job && <EndJobSheet job={job} ending="cancelled" onClose={close} />;
    const ChangeSheet = SHEETS[change];
    return <ChangeSheet booking={booking} onClose={close} />;
  }

  const hasMoreToDo = job?.bookings.some((visit) => visit.id !== booking.id && isStillToDo(visit, now));
  return {
    ...(isActive(booking.status) && { move: opening('move', t('visit.move')) }),
    edit: opening('edit', t('edit')),
    addVisit: opening('addVisit', t('visit.add')),
    ...(hasMoreToDo && { cancelAll: opening('cancelAll', t('enquiries:end.cancelled.action')) }),
    sheet: open && sheetFor(open),
  };
}
