import { sql } from 'kysely';
import { withPatientDatabase } from '../../../db/database';
import type { Trx } from '../../../db/schema';
import { openTexts } from './open-texts';
import { readRows, type Report } from './read-rows';
import { EXPECTED_FORMATS } from './recognise-format';
import type { Row } from './rows';
import { storeAddresses } from './store-addresses';
import { storePlaces } from './store-places';

/** One transaction, so that servers see all of a change or none. A lock lets one run at a time. */
export async function changePlaces(databaseUrl: string, change: (trx: Trx) => Promise<void>): Promise<void> {
  await withPatientDatabase(databaseUrl, (db) =>
    db.transaction().execute(async (trx) => {
      await sql`select pg_advisory_xact_lock(hashtext('places'))`.execute(trx);
      // New terms wait in a list that every search reads through, so it is kept short, and emptied at the end.
      await sql`set local gin_pending_list_limit = '256kB'; set local work_mem = '64MB'; set local jit = off`.execute(
        trx,
      );
      await change(trx);
      await sql`select gin_clean_pending_list('places_by_term')`.execute(trx);
      // This also makes running servers drop the plans that they chose for smaller tables.
      await sql`analyze places (kind), houses (street_id, number), place_words`.execute(trx);
    }),
  );
}

interface Listeners {
  onProgress?: (report: Report) => void;
  onRead?: (report: Report) => void;
}

function causeOf(error: unknown): string {
  const { code, message } = error as NodeJS.ErrnoException;
  if (code === 'ENOENT') return 'there is no such file';
  if (code === 'ERR_ENCODING_INVALID_ENCODED_DATA')
    return 'it is not UTF-8 text: save it again with the UTF-8 encoding';
  if (code?.startsWith('Z_')) return `it is damaged or cut short (${message})`;
  if (message === 'maximum buffer reached')
    return 'a line is too long: GeoJSON must have one address on each line';
  return message;
}

/** Reads each batch while PostgreSQL stores the one before. */
async function storeBatches(trx: Trx, batches: AsyncIterable<Row[]>, onBatch: () => void): Promise<void> {
  const storing: Promise<void>[] = [];
  try {
    for await (const rows of batches) {
      const addresses = rows.filter((row) => row.kind === 'address');
      const places = rows.filter((row) => row.kind !== 'address');
      const stored =
        addresses.length > 0 ? storeAddresses(trx, addresses) : storePlaces(trx, places, 'update');
      // Avoids an unhandled rejection if it fails before it is awaited below.
      stored.catch(() => {});
      if (storing.push(stored) > 1) await storing.shift();
      onBatch();
    }
    await storing.shift();
  } finally {
    // A statement sent after the rollback would be outside the transaction.
    await Promise.allSettled(storing);
  }
}

export async function importFile(
  trx: Trx,
  path: string,
  { onProgress, onRead }: Listeners = {},
): Promise<void> {
  const reports: Report[] = [];
  try {
    for await (const text of openTexts(path)) {
      const report: Report = { name: text.name, taken: 0, skipped: 0, reasons: new Map() };
      await storeBatches(trx, readRows(text, report), () => onProgress?.(report));
      if (!report.format) continue;
      await trx
        .insertInto('placeSources')
        .values({ name: report.format.source })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      reports.push(report);
      onRead?.(report);
    }
    if (reports.length === 0) throw new Error(`its format is not recognised. Expected ${EXPECTED_FORMATS}`);
    if (reports.every(({ taken }) => taken === 0)) throw new Error('it has no row that can be used');
  } catch (error) {
    throw new Error(`Cannot import ${path}: ${causeOf(error)}.`, { cause: error });
  }
}

export async function importFiles(
  databaseUrl: string,
  paths: string[],
  listeners?: Listeners,
): Promise<void> {
  await changePlaces(databaseUrl, async (trx) => {
    for (const path of paths) await importFile(trx, path, listeners);
  });
}
