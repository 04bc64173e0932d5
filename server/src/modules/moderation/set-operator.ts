import type { Db } from '../../db/schema';
import { setStanding } from '../people/account/update-account';
import { recordAction } from './action-log';

/** Only the command line calls this: no route makes an operator. */
export function setOperator(db: Db, email: string, isOperator: boolean, now: Date): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .selectFrom('users')
      .select(['id', 'isOperator'])
      .where('email', '=', email.trim().toLowerCase())
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Error(`No account has the address ${email}.`));
    if (user.isOperator === isOperator) return;
    await setStanding(trx, user.id, { isOperator });
    const action = isOperator ? 'operator_granted' : 'operator_revoked';
    await recordAction(trx, { now }, { action, subjectId: user.id });
  });
}
