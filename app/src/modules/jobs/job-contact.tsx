import type { Booking } from '@tradesman/contract/api/bookings';
import { jobsApi, type Job } from '@tradesman/contract/api/jobs';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { personAtTheDoor } from '@tradesman/contract/rules/whom-to-call';
import { useState, type ReactNode } from 'react';
import { jobIdOf, useJobChange } from '../../data/jobs';
import { useUser } from '../../data/session';
import { CallButton } from '../people/call-button';
import { DoorContactRow, DoorContactSheet } from '../places/door-contact';

/** The customer can change who opens the door, and the tradesperson can ring them. */
export function JobContactRow({ job }: { job: Booking | Job }): ReactNode {
  const { role } = useUser();
  const [editing, setEditing] = useState(false);
  const person = personAtTheDoor(job);
  return (
    <>
      <DoorContactRow
        contact={job}
        isPast={'status' in job && !isActive(job.status)}
        trailing={person && <CallButton person={person} />}
        onChange={role === 'customer' ? () => setEditing(true) : undefined}
      />
      {editing && <JobContactSheet job={job} onClose={() => setEditing(false)} />}
    </>
  );
}

export function JobContactSheet({ job, onClose }: { job: Booking | Job; onClose: () => void }): ReactNode {
  const change = useJobChange(jobsApi.setContact);
  return (
    <DoorContactSheet
      contact={job}
      onSave={(body) => change.mutateAsync({ params: { id: jobIdOf(job) }, body })}
      onClose={onClose}
    />
  );
}
