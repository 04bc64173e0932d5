import { createHmac } from 'node:crypto';
import { calendarsApi } from '@tradesman/contract/api/calendars';
import type { Translated } from '@tradesman/contract/text/language';
import type { Db, Trx } from '../../db/schema';
import { sha256 } from '../../http/access';
import type { Call } from '../../http/route';
import { notifyOfAccount } from '../notifications/notify-of-account';

const ENDED_BY_NEW_PASSWORD: Translated<[title: string, body: string]> = {
  en: [
    'Your calendar feed is off',
    'Your new password turned it off, so your calendar no longer updates. Make a new link under Account.',
  ],
  fr: [
    'Votre abonnement à l’agenda est désactivé',
    'Votre nouveau mot de passe l’a désactivé : votre agenda ne se met plus à jour. Créez un autre lien dans l’onglet Compte.',
  ],
};

export async function createFeed(call: Call<typeof calendarsApi.createFeed>): Promise<{ url: string }> {
  const { db, caller, settings, request, newId, now } = call;
  // A repeat must give the same address, which is not stored. Nobody can work it out without the session's token.
  const token = createHmac('sha256', newId).update(String(request.headers.authorization)).digest('base64url');
  const feed = { tokenHash: sha256(token), createdAt: now };
  await db
    .insertInto('calendarFeeds')
    .values({ userId: caller.id, ...feed })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(feed))
    .execute();
  return { url: settings.publicUrl + calendarsApi.feed.path.replace(':token', token) };
}

export async function readFeedState(db: Db, userId: string): Promise<{ createdAt: string | null }> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('createdAt')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { createdAt: feed?.createdAt.toISOString() ?? null };
}

export async function removeFeed(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
}

/** Whoever knew the old password could have made themselves a link. */
export async function endFeedForNewPassword(trx: Trx, userId: string, now: Date): Promise<void> {
  const { createdAt } = await readFeedState(trx, userId);
  if (!createdAt) return;
  await removeFeed(trx, userId);
  await notifyOfAccount(trx, userId, ENDED_BY_NEW_PASSWORD, now);
}
