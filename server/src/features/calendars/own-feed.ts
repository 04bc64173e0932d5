import { randomBytes } from 'node:crypto';
import { calendarsApi } from '@tradesman/contract/api/calendars';
import type { Db } from '../../db/schema';
import { sha256 } from '../../http/access';
import type { Call } from '../../http/route';

export async function createFeed(call: Call<typeof calendarsApi.createFeed>): Promise<{ url: string }> {
  const { db, caller, settings, now } = call;
  const token = randomBytes(32).toString('base64url');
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
