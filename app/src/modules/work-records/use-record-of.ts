import type { Booking } from '@tradesman/contract/api/bookings';
import type { WorkRecord } from '@tradesman/contract/api/work-records';
import { canMeet } from '@tradesman/contract/rules/disagreements';
import { router } from 'expo-router';
import { useOnline } from '../../data/connection';
import { useUser } from '../../data/session';
import { useWorkRecord } from '../../data/work-records';

interface RecordOfBooking {
  /** Only once it has been read, and if it holds anything. */
  record?: WorkRecord;
  /** The way to its form, for the one who may write it. */
  edit?: { disabled: boolean; onPress: () => void };
}

/** Whether this visit is completed, and its job's work is over. */
export function endsWork({ status, series }: Booking): boolean {
  return status === 'completed' && !series?.open && series?.place?.unit !== 'look';
}

export function useRecordOf(booking: Booking, enabled = true): RecordOfBooking {
  const { role } = useUser();
  const online = useOnline();
  const { jobId, status, series } = booking;
  const hasWork = status === 'completed' || !!series?.completed;
  const { data } = useWorkRecord(hasWork && enabled ? jobId : undefined);
  const canWrite = hasWork && role === 'tradesperson' && canMeet(booking);
  return {
    record: data?.note || data?.photoUrls.length || data?.dueAgain ? data : undefined,
    edit: canWrite ? { disabled: !online, onPress: () => router.push(`/pro/work/${booking.id}`) } : undefined,
  };
}
