import type { Qualification, ShownQualification } from '@tradesman/contract/api/qualifications';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Db, Tables } from '../../../db/schema';
import { photoUrl } from '../../photos/photo-url';

export const WARNING_BEFORE_LAPSE = 30 * DAY;

type Stored = Selectable<Tables['qualifications']>;

export async function listOwnQualifications(
  db: Db,
  tradespersonId: string,
  now: Date,
): Promise<Qualification[]> {
  const rows = await db
    .selectFrom('qualifications')
    .selectAll()
    .where('tradespersonId', '=', tradespersonId)
    .orderBy('seq')
    .execute();
  return rows.map((row) => toQualification(row, now));
}

/** As its owner and operators see it. */
export function toQualification(stored: Stored, now: Date): Qualification {
  const { seq, photoId, lapsesAt, nextNoticeAt, ...declared } = stored;
  return {
    ...declared,
    photoUrl: photoUrl(photoId),
    status: statusOf(stored, now),
    lapsesSoon: now < lapsesAt && lapsesAt <= shift(now, WARNING_BEFORE_LAPSE),
  };
}

function statusOf({ lapsesAt, rejectionReason, checkedOn }: Stored, now: Date): Qualification['status'] {
  if (lapsesAt <= now) return 'lapsed';
  if (rejectionReason) return 'rejected';
  return checkedOn ? 'checked' : 'self_declared';
}

/** Those that customers see, checked ones first, as one column. */
export function shownQualifications(tradespersonId: string, now: Date): RawBuilder<ShownQualification[]> {
  return sql`to_json(array(
    select json_build_object(
      'id', id, 'kind', kind, 'title', title, 'issuer', issuer, 'expiresOn', expires_on, 'checkedOn', checked_on)
    from qualifications
    where tradesperson_id = ${tradespersonId} and lapses_at > ${now} and rejection_reason is null and not withheld
    order by checked_on is null, seq))`;
}
