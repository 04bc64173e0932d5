import type { Translated } from '@tradesman/contract/text/language';
import type { RemoveItem } from '../../user-content';
import { refreshBadge } from './refresh-badge';

const AFTER_REPORT: Translated = { en: 'Removed after a report.', fr: 'Retirée après un signalement.' };

export const rejectQualification: RemoveItem = async (trx, { id, author, reason }) => {
  await trx
    .updateTable('qualifications')
    .set({ checkedOn: null, rejectionReason: reason ?? AFTER_REPORT[author.language] })
    .where('id', '=', id)
    .execute();
  await refreshBadge(trx, author.id);
};
