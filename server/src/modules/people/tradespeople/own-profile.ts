import type { Profile, tradespeopleApi } from '@tradesman/contract/api/tradespeople';
import { DEFAULT_SLOT_MINUTES } from '@tradesman/contract/rules/working-hours';
import { sql, type RawBuilder } from 'kysely';
import type { Settings } from '../../../context';
import { changeDiary } from '../../../db/change-diary';
import type { IdOrColumn } from '../../../db/expressions';
import type { Db } from '../../../db/schema';
import { notFound } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import type { BodyCheck } from '../../../http/with-check';
import { knownZoneName } from '../../../time/zone-name';
import { refreshBadge } from '../qualifications/refresh-badge';
import { pageUrlOf, type PageOwner } from './page-address';
import { MEAN_RATING } from './ratings';
import { ratesAfter } from './stated-rates';

export const knownZone: BodyCheck<{ timezone: string }> = {
  fields: ['timezone'],
  holds: ({ timezone }) => knownZoneName(timezone) !== undefined,
  message: {
    en: 'Use a time zone’s name, such as Europe/Paris.',
    fr: 'Indiquez le nom d’un fuseau horaire, comme Europe/Paris.',
  },
};

export function slotMinutesOf(tradespersonId: IdOrColumn): RawBuilder<number> {
  const chosen = sql`select slot_minutes from availability where tradesperson_id = ${tradespersonId}`;
  return sql`coalesce((${chosen}), ${sql.lit(DEFAULT_SLOT_MINUTES)})`;
}

export const PROFILE_COLUMNS = sql`
  user_id, bio, trades, skills, base_lat, base_lon, service_radius_km, timezone, active, page_code,
  callout_fee, hourly_rate, rates_currency as currency,
  ${MEAN_RATING} as rating_avg, rating_count,
  ${slotMinutesOf(sql.ref('user_id'))} as slot_minutes`;

export async function readOwnProfile(db: Db, userId: string, { publicUrl }: Settings): Promise<Profile> {
  const { rows } = await sql<Omit<Profile, 'pageUrl'> & PageOwner>`
    select ${PROFILE_COLUMNS}, base_label, indexable, link_shared,
      (select display_name from users where id = user_id),
      exists (select from clients where tradesperson_id = ${userId} and clients.user_id is not null) as ever_booked
    from profiles where user_id = ${userId}`.execute(db);
  const [profile] = rows;
  if (!profile) throw notFound();
  return { ...profile, pageUrl: pageUrlOf(publicUrl, profile) };
}

export async function saveProfile(call: Call<typeof tradespeopleApi.saveProfile>): Promise<Profile> {
  const { caller, body } = call;
  const timezone = knownZoneName(body.timezone) ?? body.timezone;
  return changeDiary(call, caller.id, async (trx) => {
    const { currency, ...columns } = { ...body, ...(await ratesAfter(trx, caller.id, body)) };
    const profile = { ...columns, ratesCurrency: currency, timezone, baseLabel: body.baseLabel || null };
    await trx
      .insertInto('profiles')
      .values({ userId: caller.id, ...profile })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(profile))
      .execute();
    // A qualification may have been checked before there was a profile to carry its badge.
    await refreshBadge(trx, caller.id);
    return readOwnProfile(trx, caller.id, call.settings);
  });
}

export async function updatePage(call: Call<typeof tradespeopleApi.updatePage>): Promise<Profile> {
  const { db, caller, body, settings } = call;
  if (Object.keys(body).length > 0)
    await db.updateTable('profiles').set(body).where('userId', '=', caller.id).execute();
  return readOwnProfile(db, caller.id, settings);
}
