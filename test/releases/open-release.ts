import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { createEmptyDatabase } from '../support/empty-database';

/** What `record-release.ts` saved. */
export function readRelease(version: number) {
  return JSON.parse(
    String(gunzipSync(readFileSync(new URL(`database-${version}.json.gz`, import.meta.url)))),
  );
}

/** A new database, as that release left it. */
export async function restoreRelease({ sql }: { sql: string }) {
  const url = await createEmptyDatabase();
  const connection = new pg.Client(url);
  await connection.connect();
  await connection.query(sql).finally(() => connection.end());
  return url;
}
