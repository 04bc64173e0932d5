import type { Booking } from '@tradesman/contract/api/bookings';
import type { WorkRecord } from '@tradesman/contract/api/work-records';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useBooking } from '../../data/bookings';
import { useWorkRecord } from '../../data/work-records';
import { EditorLoader } from '../../editing/editor-loader';
import { LoadingScreen } from '../../ui/loading-screen';

interface WithRecordProps {
  title: string;
  children: (booking: Booking, record: WorkRecord) => ReactNode;
}

/** Waits for the booking that the route names, and for a fresh copy of its job's record. */
export function WithRecord({ title, children }: WithRecordProps): ReactNode {
  const query = useBooking(useLocalSearchParams<{ id: string }>().id);
  const booking = query.data;
  const recordQuery = useWorkRecord(booking?.jobId);
  if (!booking) return <LoadingScreen title={title} query={query} />;
  return (
    <EditorLoader title={title} query={recordQuery}>
      {(record) => children(booking, record)}
    </EditorLoader>
  );
}
