import type { PushMessage } from '@tradesman/contract/api/notifications';
import type { NotNull } from 'kysely';
import { anyOfFew } from '../../../db/expressions';
import type { Db } from '../../../db/schema';
import { PUSH_MESSAGE } from '../push-message';

export interface Alert {
  notificationId: string;
  message: PushMessage;
  plainTitle: string | null;
  plainBody: string;
  alertUntil: Date;
  /** A device has raised it from its stream, or it has been mailed. */
  alerted: boolean;
  pushTo: string[];
  userId: string;
}

/** Those of the notifications that are still worth an alert. Deleted and demo accounts have no address. */
export function readWantedAlerts(db: Db, notificationIds: string[], now: Date): Promise<Alert[]> {
  return db
    .selectFrom('notifications as n')
    .innerJoin('users as u', 'u.id', 'n.userId')
    .select([
      'n.id as notificationId',
      'n.plainTitle',
      'n.plainBody',
      'n.alertUntil',
      'n.alerted',
      'n.pushTo',
    ])
    .select(['n.userId', PUSH_MESSAGE.as('message')])
    .where('n.id', '=', anyOfFew(notificationIds))
    .where('n.read', '=', false)
    .where('n.alertUntil', '>', now)
    .where('u.notificationsOn', '=', true)
    .where('u.email', 'is not', null)
    .$narrowType<{ alertUntil: NotNull }>()
    .execute();
}
