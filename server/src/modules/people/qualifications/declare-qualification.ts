import {
  MAX_QUALIFICATIONS,
  type Qualification,
  type qualificationsApi,
} from '@tradesman/contract/api/qualifications';
import { shift } from '@tradesman/contract/rules/durations';
import type { Translated } from '@tradesman/contract/text/language';
import type { Insertable } from 'kysely';
import { changeDiary } from '../../../db/change-diary';
import type { Tables, Trx } from '../../../db/schema';
import { invalidField, notFound } from '../../../http/api-error';
import { createOnce } from '../../../http/create-once';
import type { Call } from '../../../http/route';
import { dayOfDate } from '../../../time/zone';
import { claimPhotos } from '../../photos/claim-photos';
import { removePhotosExcept } from '../../photos/remove-photos';
import { readZone } from '../tradespeople/zone-of';
import { listOwnQualifications, toQualification, WARNING_BEFORE_LAPSE } from './read-qualifications';
import { refreshBadge } from './refresh-badge';

type Api = typeof qualificationsApi;

const NEVER = new Date('9999-01-01');
const JUDGED_DETAILS = ['kind', 'title', 'issuer', 'number', 'expiresOn', 'photoId'] as const;

const EXPIRED: Translated = { en: 'That date has passed.', fr: 'Cette date est passée.' };
const TOO_MANY: Translated = {
  en: `You can list ${MAX_QUALIFICATIONS} qualifications. Remove one first.`,
  fr: `Vous pouvez indiquer ${MAX_QUALIFICATIONS} qualifications. Retirez-en une d’abord.`,
};

export const addQualification = createOnce(insertQualification, async ({ db, caller, newId, now }) =>
  (await listOwnQualifications(db, caller.id, now)).find(({ id }) => id === newId),
);

function insertQualification(call: Call<Api['add']>): Promise<Qualification> {
  const { caller, now } = call;
  return changeDiary(call, caller.id, async (trx) => {
    const others = await listOwnQualifications(trx, caller.id, now);
    if (others.length >= MAX_QUALIFICATIONS) throw invalidField('title', TOO_MANY);
    const added = await trx
      .insertInto('qualifications')
      .values({
        ...(await declared(trx, call)),
        id: call.newId,
        withheld: await lastWasRejected(trx, caller.id),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return toQualification(added, now);
  });
}

/** Saving it unchanged keeps its verdict. */
export function editQualification(call: Call<Api['edit']>): Promise<Qualification> {
  const { caller, params, now } = call;
  return changeDiary(call, caller.id, async (trx) => {
    const stored = await trx
      .selectFrom('qualifications')
      .selectAll()
      .where('id', '=', params.id)
      .where('tradespersonId', '=', caller.id)
      .executeTakeFirstOrThrow(notFound);
    const details = await declared(trx, call);
    if (JUDGED_DETAILS.every((name) => details[name] === stored[name])) return toQualification(stored, now);

    const withheld = stored.withheld || !!stored.rejectionReason || (await lastWasRejected(trx, caller.id));
    const edited = await trx
      .updateTable('qualifications')
      .set({ ...details, version: stored.version + 1, checkedOn: null, rejectionReason: null, withheld })
      .where('id', '=', params.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await refreshBadge(trx, caller.id);
    await removeUnusedPhotos(trx, caller.id);
    return toQualification(edited, now);
  });
}

export function removeQualification(call: Call<Api['remove']>): Promise<void> {
  const { caller, params } = call;
  return changeDiary(call, caller.id, async (trx) => {
    await trx
      .deleteFrom('qualifications')
      .where('id', '=', params.id)
      .where('tradespersonId', '=', caller.id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    await refreshBadge(trx, caller.id);
    await removeUnusedPhotos(trx, caller.id);
  });
}

async function declared(
  trx: Trx,
  { caller, body, now }: Call<Api['add']> | Call<Api['edit']>,
): Promise<Insertable<Tables['qualifications']>> {
  const { photoUrl, ...details } = body;
  const zone = await readZone(trx, caller.id);
  const lapsesAt = body.expiresOn ? new Date(zone.instantOf(dayOfDate(body.expiresOn) + 1, 0)) : NEVER;
  if (lapsesAt <= now) throw invalidField('expiresOn', EXPIRED);

  const [photoId = ''] = await claimPhotos(
    trx,
    { ownerId: caller.id, urls: [photoUrl], use: 'qualification', field: 'photoUrl' },
    now,
  );
  return {
    ...details,
    tradespersonId: caller.id,
    photoId,
    lapsesAt,
    nextNoticeAt: shift(lapsesAt, -WARNING_BEFORE_LAPSE),
  };
}

/** Read from the log, since a rejected one could be removed and then added again. */
async function lastWasRejected(trx: Trx, tradespersonId: string): Promise<boolean> {
  const verdict = await trx
    .selectFrom('operatorActions')
    .select('action')
    .where('subjectId', '=', tradespersonId)
    .where('action', 'in', ['qualification_checked', 'qualification_rejected'])
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return verdict?.action === 'qualification_rejected';
}

async function removeUnusedPhotos(trx: Trx, ownerId: string): Promise<void> {
  const used = await trx
    .selectFrom('qualifications')
    .select('photoId')
    .where('tradespersonId', '=', ownerId)
    .execute();
  await removePhotosExcept(
    trx,
    { ownerId, use: 'qualification' },
    used.map(({ photoId }) => photoId),
  );
}
