import type { User } from '@tradesman/contract/api/account';
import type { Trx } from '../../../db/schema';
import { notify } from '../../notifications/notify';
import { qualificationNotification } from './qualification-notifications';
import { listOwnQualifications } from './read-qualifications';
import { refreshBadge } from './refresh-badge';

/** Sends the checked ones back to the operators' queue. The new version also voids a check that is under way. */
export async function clearChecks(
  trx: Trx,
  { id: tradespersonId, language }: User,
  now: Date,
): Promise<void> {
  const qualifications = await listOwnQualifications(trx, tradespersonId, now);
  if (qualifications.length === 0) return;
  await trx
    .updateTable('qualifications')
    .set((eb) => ({ checkedOn: null, version: eb('version', '+', 1) }))
    .where('tradespersonId', '=', tradespersonId)
    .execute();
  await refreshBadge(trx, tradespersonId);
  const notifications = qualifications
    .filter(({ status }) => status === 'checked')
    .map((qualification) => qualificationNotification('renamed', { ...qualification, language }));
  await notify(trx, notifications, now);
}
