import { sql } from 'kysely';
import { inBatches } from '../../../background/in-batches';
import type { Context } from '../../../context';
import type { Trx } from '../../../db/schema';
import { notify } from '../../notifications/notify';
import { qualificationNotification } from './qualification-notifications';

const BATCH_SIZE = 250;

/** Tells owners of a coming lapse, and then of the lapse. After downtime, only the later of the two goes out. */
export function announceLapses({ db }: Context, now: Date): Promise<void> {
  return inBatches(BATCH_SIZE, () => db.transaction().execute((trx) => announceBatch(trx, now)));
}

async function announceBatch(trx: Trx, now: Date): Promise<number> {
  const due = await trx
    .updateTable('qualifications')
    .from('users')
    .set({ nextNoticeAt: sql`case when lapses_at > ${now} then lapses_at end` })
    .whereRef('users.id', '=', 'tradespersonId')
    .where(
      sql<boolean>`qualifications.id = any(array(
            select id from qualifications where next_notice_at <= ${now}
            limit ${sql.lit(BATCH_SIZE)} for update skip locked))`,
    )
    .returning(['qualifications.id', 'tradespersonId', 'title', 'rejectionReason', 'lapsesAt', 'language'])
    .execute();
  const notifications = due
    .filter((row) => !row.rejectionReason)
    .map((row) => qualificationNotification(row.lapsesAt > now ? 'lapsing' : 'lapsed', row));
  await notify(trx, notifications, now);
  return due.length;
}
