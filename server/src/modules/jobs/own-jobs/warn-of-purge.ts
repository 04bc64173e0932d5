import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../../db/schema';
import { notify, type NewNotification } from '../../notifications/notify';

const CLIENT_HAS_LEFT: Translated<[title: string, body: string]> = {
  en: [
    'A client has deleted their account',
    'A job that you added for them still stands, but its details will be erased in a week. Cancel it, or edit it and choose another client.',
  ],
  fr: [
    'Un client a supprimé son compte',
    'Une intervention que vous avez ajoutée pour ce client est maintenue, mais ses détails seront effacés dans une semaine. Annulez-la, ou modifiez-la en choisissant un autre client.',
  ],
};

/**
 * A job agreed by phone does not end with its client's account. The purge empties it, though, which would leave the
 * tradesperson a visit with no name or address.
 */
export async function warnOfPurge(trx: Trx, leaverId: string, now: Date): Promise<void> {
  const nextVisits = await trx
    .selectFrom('clients')
    .innerJoin('users as keeper', 'keeper.id', 'clients.tradespersonId')
    .innerJoin('jobs', 'jobs.clientId', 'clients.id')
    .innerJoin('bookings', 'bookings.jobId', 'jobs.id')
    .distinctOn('jobs.id')
    .select(['keeper.id as userId', 'keeper.language', 'bookings.id as bookingId'])
    .where((is) => is.and({ 'clients.userId': leaverId, 'jobs.customerId': null, 'bookings.active': true }))
    .orderBy('jobs.id')
    .orderBy('slotStart')
    .execute();
  const warnings = nextVisits.map(({ language, ...about }): NewNotification => {
    const [title, body] = CLIENT_HAS_LEFT[language];
    return { ...about, kind: 'status_change', subkind: 'client_left', title, body, plainBody: body };
  });
  await notify(trx, warnings, now);
}
