import { CLIENT_LENGTHS } from '@tradesman/contract/api/clients';
import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../../db/schema';
import { ApiError } from '../../../http/api-error';
import { readClient } from './read-clients';

const DETAILS = ['name', 'phone', 'email', 'addressLine'] as const;

const HAS_AN_ACCOUNT: Translated = {
  en: 'This client has an account, so theirs is the record that must stay.',
  fr: 'Ce client a un compte. C’est donc sa fiche qui doit rester.',
};
const SAME_RECORD: Translated = {
  en: 'Choose another record to merge this one with.',
  fr: 'Choisissez une autre fiche à fusionner avec celle-ci.',
};
const NOTES_TOO_LONG: Translated = {
  en: 'The notes of the two records are too long for one. Shorten them first.',
  fr: 'Les notes des deux fiches sont trop longues pour une seule. Raccourcissez-les d’abord.',
};

/** Only the records: `jobs/clients/merge-client.ts` does the rest. A detail that differs is kept in the notes. */
export async function mergeRecords(trx: Trx, id: string, intoId: string): Promise<void> {
  const merged = await readClient(trx, id);
  const kept = await readClient(trx, intoId);
  if (merged.id === kept.id) throw new ApiError('wrong_status', { message: SAME_RECORD });
  if (merged.userId) throw new ApiError('wrong_status', { message: HAS_AN_ACCOUNT });

  const differing = DETAILS.filter((detail) => kept[detail] && kept[detail] !== merged[detail]);
  const lines = new Set([kept.note, merged.note, ...differing.map((detail) => merged[detail])]);
  const note = [...lines].filter(Boolean).join('\n');
  if (note.length > CLIENT_LENGTHS.note) throw new ApiError('wrong_status', { message: NOTES_TOO_LONG });

  await trx
    .updateTable('clients')
    .set({
      phone: kept.phone ?? merged.phone,
      email: kept.email ?? merged.email,
      addressLine: kept.addressLine ?? merged.addressLine,
      note: note || null,
      trusted: kept.trusted || merged.trusted,
      removedAfterJob: null,
    })
    .where('id', '=', intoId)
    .execute();
  await trx.deleteFrom('clients').where('id', '=', id).execute();
}
