import type { Trx } from '@tradesman/server/db/schema';
import { sql } from 'kysely';
import { drawLogo } from './drawings';
import type { DemoTradesperson, Scene } from './people';

// Nobody sees two cities side by side, so they share their logos.
const drawn = new Map<string, Buffer>();

export async function addLogo(
  { rows, now }: Scene,
  { id, trade }: DemoTradesperson,
  nth: number,
): Promise<void> {
  const image = drawn.get(trade + nth) ?? (await drawLogo(trade, nth));
  drawn.set(trade + nth, image);
  rows.photos.push({ ownerId: id, use: 'profile', image, thumbnail: image, createdAt: now });
}

/** A user and their photo refer to each other, so this follows the insert of both. */
export async function showLogos(trx: Trx, ids: string[]): Promise<void> {
  await sql`
    update users set photo_id = photos.id from photos
    where owner_id = users.id and use = 'profile' and users.id = any(${ids})`.execute(trx);
}
