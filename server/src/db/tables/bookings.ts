import type { BookingStatus } from '@tradesman/contract/rules/booking-status';
import type { Trade } from '@tradesman/contract/rules/trades';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json } from './columns';

export interface BookingTables {
  bookings: {
    id: Generated<string>;
    customerId: string;
    tradespersonId: string;
    serviceId: string;
    serviceName: string;
    priceFrom: number | null;
    currency: string;
    durationMinutes: number;
    trades: Trade[];
    timezone: string;
    slotStart: Date;
    slotEnd: Date;
    addressLine: string | null;
    area: string | null;
    lat: number | null;
    lon: number | null;
    description: string;
    status: BookingStatus;
    active: GeneratedAlways<boolean>;
    statusHistory: Json<{ status: BookingStatus; at: string; by: string | null }[]>;
    cancelReason: string | null;
    reviewed: Generated<boolean>;
    createdAt: Date;
    updatedAt: Date;
  };
}
