import type { Trade } from '@tradesman/contract/rules/trades';
import type { AvailabilityRule, SlotLength } from '@tradesman/contract/rules/working-hours';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json } from './columns';

export interface TradespersonTables {
  profiles: {
    userId: string;
    bio: string;
    trades: Trade[];
    skills: string[];
    baseLat: number;
    baseLon: number;
    baseLabel: string | null;
    serviceRadiusKm: number;
    timezone: string;
    active: boolean;
    checkedUntil: Date | null;
    ratingSum: Generated<number>;
    ratingCount: Generated<number>;
    reviewerCount: Generated<number>;
  };
  services: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    tradespersonId: string;
    name: string;
    priceFrom: number | null;
    currency: string;
    durationMinutes: number;
  };
  availability: {
    tradespersonId: string;
    slotMinutes: SlotLength;
    rules: Json<AvailabilityRule[]>;
    blockedDates: string[];
    bufferMinutes: Generated<number>;
    travelKmh: number | null;
  };
  busyTimes: {
    id: Generated<string>;
    tradespersonId: string;
    startsAt: Date;
    endsAt: Date;
    note: string | null;
  };
}
