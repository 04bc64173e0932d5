import type { Qualification, qualificationsApi } from '@tradesman/contract/api/qualifications';
import type { Translated } from '@tradesman/contract/text/language';
import { changeDiary } from '../../db/change-diary';
import { ApiError, notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { recordVerdict } from '../people/qualifications/verdicts';
import { recordAction } from './action-log';

const ONES_OWN: Translated = {
  en: 'Another operator must check your own qualifications.',
  fr: 'Vos propres qualifications doivent être vérifiées par un autre opérateur.',
};

export async function judgeQualification(call: Call<typeof qualificationsApi.judge>): Promise<Qualification> {
  const { db, caller, params, body } = call;
  const owner = await db
    .selectFrom('qualifications')
    .innerJoin('users', 'users.id', 'tradespersonId')
    .select(['users.id', 'language'])
    .where('qualifications.id', '=', params.id)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);
  if (owner.id === caller.id) throw new ApiError('forbidden', { message: ONES_OWN });

  return changeDiary(call, owner.id, async (trx) => {
    const judged = await recordVerdict(trx, owner, call);
    await recordAction(trx, call, {
      action: `qualification_${body.status}`,
      subjectId: owner.id,
      targetId: judged.id,
      detail: [judged.title, judged.issuer, judged.rejectionReason].filter(Boolean).join(' · '),
    });
    return judged;
  });
}
