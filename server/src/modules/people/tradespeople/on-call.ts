import type { OnCall } from '@tradesman/contract/api/on-call';
import type { Rates } from '@tradesman/contract/rules/rates';
import { sql, type RawBuilder } from 'kysely';
import type { IdOrColumn } from '../../../db/expressions';
import { zoneNamed } from '../../../time/zone';
import { isBookableBy } from './is-visible';

export interface StoredOnCall {
  rates: Rates;
  until: string;
  timezone: string;
  phone: string | null;
}

/** Null unless they are taking urgent calls from this viewer. A guest has no `viewerId`. */
export function onCallFor(
  tradespersonId: IdOrColumn,
  viewerId: string | undefined,
  now: Date,
): RawBuilder<StoredOnCall | null> {
  return sql`case when ${isBookableBy(tradespersonId, viewerId)} then ${storedOnCall(tradespersonId, viewerId, now)} end`;
}

/** The same, where it is already known that the viewer can book them. Neither a guest nor a suspended account gets the number. */
export function storedOnCall(
  tradespersonId: IdOrColumn,
  viewerId: string | undefined,
  now: Date,
): RawBuilder<StoredOnCall | null> {
  return sql`(
    select json_build_object(
      'rates', duty.on_call_rates, 'until', duty.on_call_until, 'timezone', duty.timezone,
      'phone', (
        select called.phone from users called, users viewer
        where called.id = duty.user_id and viewer.id = ${viewerId ?? null} and viewer.suspension_reason is null))
    from profiles duty where duty.user_id = ${tradespersonId} and duty.on_call_until > ${now})`;
}

export function showOnCall(stored: StoredOnCall | null | undefined): OnCall | null {
  if (!stored) return null;
  const { rates, phone, timezone } = stored;
  const until = new Date(stored.until);
  return {
    ...rates,
    phone,
    until: until.toISOString(),
    localUntil: zoneNamed(timezone).localTime(until.getTime()),
  };
}
