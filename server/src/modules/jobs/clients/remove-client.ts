import type { clientsApi } from '@tradesman/contract/api/clients';
import { FORMER_NAME } from '@tradesman/contract/text/account-names';
import type { Translated } from '@tradesman/contract/text/language';
import { changeDiary } from '../../../db/change-diary';
import { eraseAll } from '../../../db/erase-rows';
import { ApiError } from '../../../http/api-error';
import { lockCaller } from '../../../http/lock-caller';
import type { Call } from '../../../http/route';
import { requireClient } from '../../people/clients/clients';
import { removeRecord } from '../../people/clients/save-client';
import { selectUnsettled } from '../list-jobs';

const HAS_AN_OPEN_JOB: Translated = {
  en: 'This client has a job that is still open. Complete or cancel it first.',
  fr: 'Ce client a une intervention en cours ou à venir. Terminez-la ou annulez-la d’abord.',
};

export function removeClient(call: Call<typeof clientsApi.remove>): Promise<void> {
  const { caller, params, query, language, now } = call;
  return changeDiary(call, caller.id, async (trx) => {
    await lockCaller(trx, caller);
    await requireClient(trx, caller.id, params.id);
    const openJob = await trx
      .selectFrom('jobs')
      .leftJoin('bookings', 'jobId', 'jobs.id')
      .select('jobs.id')
      .where('clientId', '=', params.id)
      .where((is) => is('active', '=', true).or('jobs.id', 'in', selectUnsettled(trx, caller, now)))
      .limit(1)
      .executeTakeFirst();
    if (openJob) throw new ApiError('wrong_status', { message: HAS_AN_OPEN_JOB });

    if (query.forget) for (const step of call.forgettingAClient) await eraseAll(trx, params.id, step);
    await removeRecord(trx, params.id, query.forget ? FORMER_NAME.customer[language] : undefined);
  });
}
