import type { ModeratedAccount } from '@tradesman/contract/api/moderation';
import { FORMER_NAME } from '@tradesman/contract/text/account-names';
import type { Language } from '@tradesman/contract/text/language';
import { sql, type RawBuilder } from 'kysely';
import { photoUrl } from '../photos/photo-url';

export type StoredAccount = Omit<ModeratedAccount, 'photoUrl'> & { photoId: string | null };

/** The account that `table.column` refers to, as one column. */
export function accountIn(column: `${string}.${string}`): RawBuilder<StoredAccount> {
  return sql`(
    select json_build_object(
      'id', id, 'role', role, 'displayName', display_name, 'photoId', photo_id, 'isOperator', is_operator,
      'deleted', deletion_requested_at is not null, 'suspensionReason', suspension_reason,
      'upheldReports', (
        select count(distinct (coalesce(reporter_id, entry.id), target_id)) from operator_actions entry
        where subject_id = account.id and action = 'report_upheld'))
    from users account where account.id = ${sql.ref(column)})`;
}

export function showAccount({ photoId, ...account }: StoredAccount, language: Language): ModeratedAccount {
  const { deleted, role, displayName } = account;
  return {
    ...account,
    displayName: deleted ? FORMER_NAME[role][language] : displayName,
    photoUrl: photoId && photoUrl(photoId),
  };
}
