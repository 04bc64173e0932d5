import { DAY, shift } from '@tradesman/contract/rules/durations';
import { sql, type Selectable } from 'kysely';
import { enqueue } from '../../../background/queue';
import type { Context } from '../../../context';
import type { Db, Tables, Trx } from '../../../db/schema';
import { notFound } from '../../../http/api-error';
import { mailChange, mailConfirmingLink } from './account-mail';

export type EmailAddress = Selectable<Tables['emailAddresses']>;

// Long enough for the last mail to get through, and for its link to be used.
const FORMER_KEPT_FOR = 30 * DAY;

export function presentAddress(db: Db, userId: string): Promise<EmailAddress> {
  return db
    .selectFrom('emailAddresses')
    .selectAll()
    .where((eb) => eb.and({ userId, leftAt: null }))
    .executeTakeFirstOrThrow(notFound);
}

/** Records an account's new address and mails it the confirming link. The old one is told, and its links end. */
export async function adoptAddress(trx: Trx, userId: string, email: string, now: Date): Promise<void> {
  const newKey = sql<string>`default`;
  const old = await trx
    .updateTable('emailAddresses')
    .set({ leftAt: now, linkKey: newKey })
    .where((eb) => eb.and({ userId, leftAt: null }))
    .returning('id')
    .executeTakeFirst();
  if (old) await enqueue(trx, mailChange, { addressId: old.id, changed: 'email' });

  const { id } = await trx
    .insertInto('emailAddresses')
    .values({ userId, email })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'email']).doUpdateSet({
        leftAt: null,
        linkKey: newKey,
        // Leaving an address and coming back must not get round "This is not me".
        status: sql`case email_addresses.status when 'disowned' then 'disowned' else 'unconfirmed' end`,
      }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueue(trx, mailConfirmingLink, { addressId: id });
}

export async function forgetFormerAddresses({ db }: Context, now: Date): Promise<void> {
  await db
    .deleteFrom('emailAddresses')
    .where('leftAt', '<=', shift(now, -FORMER_KEPT_FOR))
    .where('status', '<>', 'disowned')
    .execute();
}
