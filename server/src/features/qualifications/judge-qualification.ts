import type { Qualification, qualificationsApi } from '@tradesman/contract/api/qualifications';
import type { Translated } from '@tradesman/contract/text/language';
import { ApiError, notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { dateOfDay, zoneNamed } from '../../time/zone';
import { changeDiary } from '../availability/change-diary';
import { recordAction } from '../moderation/action-log';
import { notify } from '../notifications/notify';
import { zoneNameOf } from '../tradespeople/zone-of';
import { qualificationNotice } from './qualification-news';
import { toQualification } from './read-qualifications';
import { refreshBadge } from './refresh-badge';

const ONES_OWN: Translated = {
  en: 'Another operator must check your own qualifications.',
  fr: 'Vos propres qualifications doivent être vérifiées par un autre opérateur.',
};
const CHANGED_SINCE: Translated = {
  en: 'This qualification has changed since you opened it. Look at it again.',
  fr: 'Cette qualification a changé depuis que vous l’avez ouverte. Examinez-la de nouveau.',
};

export async function judgeQualification({
  db,
  caller,
  params,
  body,
  now,
}: Call<typeof qualificationsApi.judge>): Promise<Qualification> {
  const owner = await db
    .selectFrom('qualifications')
    .innerJoin('users', 'users.id', 'tradespersonId')
    .select((eb) => ['users.id', 'language', zoneNameOf(eb.ref('users.id')).as('timezone')])
    .where('qualifications.id', '=', params.id)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);
  if (owner.id === caller.id) throw new ApiError('forbidden', { message: ONES_OWN });

  const verdict =
    body.status === 'checked'
      ? { checkedOn: dateOfDay(zoneNamed(owner.timezone).dayOf(now.getTime())), rejectionReason: null }
      : { checkedOn: null, rejectionReason: body.reason };

  return changeDiary(db, owner.id, now, async (trx) => {
    const judged = await trx
      .updateTable('qualifications')
      .set({ ...verdict, withheld: false })
      .where('id', '=', params.id)
      .where('version', '=', body.version)
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('wrong_status', { message: CHANGED_SINCE }));
    await refreshBadge(trx, owner.id);
    await recordAction(
      trx,
      { caller, now },
      {
        action: `qualification_${body.status}`,
        subjectId: owner.id,
        targetId: judged.id,
        detail: [judged.title, judged.issuer, judged.rejectionReason].filter(Boolean).join(' · '),
      },
    );
    await notify(trx, [qualificationNotice(body.status, { ...judged, language: owner.language })], now);
    return toQualification(judged, now);
  });
}
