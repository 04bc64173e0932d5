import type { BookingStatus } from '@tradesman/contract/rules/booking-status';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ProposalTables {
  proposals: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    bookingId: string;
    proposer: Role;
    slotStart: Date | null;
    price: number | null;
    status: Generated<'open' | 'accepted' | 'declined' | 'replaced'>;
    updatedAt: Date;
    bookingStatus: BookingStatus;
  };
}
