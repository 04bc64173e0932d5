import type { Qualification, qualificationsApi } from '@tradesman/contract/api/qualifications';
import type { Language, Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../../db/schema';
import { ApiError } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import type { RemoveItem } from '../../../user-content';
import { notify } from '../../notifications/notify';
import { readToday } from '../tradespeople/zone-of';
import { qualificationNotification } from './qualification-notifications';
import { toQualification } from './read-qualifications';
import { refreshBadge } from './refresh-badge';

const CHANGED_SINCE: Translated = {
  en: 'This qualification has changed since you opened it. Look at it again.',
  fr: 'Cette qualification a changé depuis que vous l’avez ouverte. Examinez-la de nouveau.',
};
const AFTER_REPORT: Translated = { en: 'Removed after a report.', fr: 'Retirée après un signalement.' };

/** Marks a qualification as checked or rejected, and tells its owner. */
export async function recordVerdict(
  trx: Trx,
  owner: { id: string; language: Language },
  { params, body, now }: Call<typeof qualificationsApi.judge>,
): Promise<Qualification> {
  const today = await readToday(trx, owner.id, now);
  const verdict =
    body.status === 'checked'
      ? { checkedOn: today, rejectionReason: null }
      : { checkedOn: null, rejectionReason: body.reason };
  const judged = await trx
    .updateTable('qualifications')
    .set({ ...verdict, withheld: false })
    .where('id', '=', params.id)
    .where('version', '=', body.version)
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('wrong_status', { message: CHANGED_SINCE }));
  await refreshBadge(trx, owner.id);
  await notify(trx, [qualificationNotification(body.status, { ...judged, language: owner.language })], now);
  return toQualification(judged, now);
}

export const rejectQualification: RemoveItem = async (trx, { id, author, reason }) => {
  await trx
    .updateTable('qualifications')
    .set({ checkedOn: null, rejectionReason: reason ?? AFTER_REPORT[author.language] })
    .where('id', '=', id)
    .execute();
  await refreshBadge(trx, author.id);
};
