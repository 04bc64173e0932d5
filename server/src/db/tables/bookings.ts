import type { BookingStatus } from '@tradesman/contract/rules/booking-status';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Trade } from '@tradesman/contract/rules/trades';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json } from './columns';

export type CancelCause = 'choice' | 'deletion' | 'block' | 'suspension' | 'no_show';

export interface BookingTables {
  bookings: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    idempotencyKey: string | null;
    customerId: string;
    tradespersonId: string;
    serviceId: string;
    serviceName: string;
    priceFrom: number | null;
    currency: string;
    durationMinutes: number;
    trades: Trade[];
    timezone: string;
    agreedPrice: number | null;
    slotStart: Date;
    slotEnd: Date;
    slotAgreedAt: Date | null;
    nextReminderAt: Date | null;
    delayMinutes: Generated<number>;
    setOffAt: Date | null;
    addressLine: string | null;
    flat: string | null;
    accessNotes: string | null;
    area: string | null;
    lat: number | null;
    lon: number | null;
    exactPosition: Generated<boolean>;
    description: string;
    photoIds: Generated<string[]>;
    status: BookingStatus;
    active: GeneratedAlways<boolean>;
    statusHistory: Json<{ status: BookingStatus; at: string; by: string | null }[]>;
    cancelReason: string | null;
    cancelCause: CancelCause | null;
    cancelSide: Role | null;
    noShowSide: Role | null;
    noShowDeadline: Date | null;
    closedAt: Date | null;
    reviewed: Generated<boolean>;
    wasBlocked: Generated<boolean>;
    createdAt: Date;
    updatedAt: Date;
  };
}
