import type { Booking } from '@tradesman/contract/api/bookings';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Stack } from '../../../ui/stack';
import { useJustChanged } from '../../../ui/use-just-changed';
import { useAwaitsInvoice, useInvoiceAction } from '../../billing/use-invoice-action';
import { endsWork, useRecordOf } from '../../work-records/use-record-of';
import { WorkDone } from '../../work-records/work-done';

/** What a tradesperson may still do once the work is over: record it, and bill it. */
function useRowsAfterWork(booking: Booking): {
  toRecord?: ReactElement;
  toBill?: ReactElement;
  isRecorded: boolean;
} {
  const { t } = useTranslation('logbook', { keyPrefix: 'record' });
  const isOver = endsWork(booking);
  const { record, edit } = useRecordOf(booking, isOver);
  const bill = useInvoiceAction(booking);
  const awaitsInvoice = useAwaitsInvoice(booking);
  // They may appear just where Complete was tapped.
  const isSettling = useJustChanged(booking.status);
  const isRecorded = !!record;
  if (!isOver) return { isRecorded };
  return {
    isRecorded,
    toRecord: edit && (
      <ListRow
        icon={NotebookPen}
        title={t(isRecorded ? 'editSpoken' : 'add')}
        detail={t(isRecorded ? 'saved' : 'addHint')}
        disabled={edit.disabled || isSettling}
        onPress={edit.onPress}
      />
    ),
    toBill:
      bill && awaitsInvoice ? (
        <ListRow
          strong
          icon={bill.icon}
          title={bill.label}
          disabled={bill.disabled || isSettling}
          onPress={bill.onPress}
        />
      ) : undefined,
  };
}

/** On a booking's screen, where the record itself takes the place of its offer. */
export function AfterWork({ booking }: { booking: Booking }): ReactNode {
  const { toRecord, toBill, isRecorded } = useRowsAfterWork(booking);
  const toAdd = !isRecorded && toRecord;
  return (
    <>
      {(toAdd || toBill) && (
        <Card divided>
          {toAdd}
          {toBill}
        </Card>
      )}
      <WorkDone booking={booking} />
    </>
  );
}

/** At the foot of a Dashboard's card, below its buttons. */
export function AfterWorkRows({ booking }: { booking: Booking }): ReactNode {
  const { toRecord, toBill } = useRowsAfterWork(booking);
  if (!toRecord && !toBill) return null;
  return (
    <Stack gap={0}>
      {toRecord}
      {toBill}
    </Stack>
  );
}
