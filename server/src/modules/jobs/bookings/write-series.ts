import { sql } from 'kysely';
import { anyOf } from '../../../db/expressions';
import type { Trx } from '../../../db/schema';
import type { StoredSeries } from '../../../db/stored-series';
import { zoneNamed } from '../../../time/zone';
import { arrangeSeries, VISIT_COLUMNS } from './arrange-series';

/**
 * Stores with each visit of these jobs how it stands among the others, and gives that by the visit's id.
 * Worked out at each read, it would cost a list of a long job's visits the square of their number.
 */
export async function writeSeries(
  trx: Trx,
  jobs: { jobId: string; timezone: string }[],
): Promise<Map<string, StoredSeries>> {
  const timezones = new Map(jobs.map(({ jobId, timezone }) => [jobId, timezone]));
  if (timezones.size === 0) return new Map();
  const rows = await trx
    .selectFrom('bookings')
    .select([...VISIT_COLUMNS, 'jobId', sql<number | null>`(series ->> 'revision')::int`.as('revision')])
    .where('jobId', '=', anyOf([...timezones.keys()]))
    .orderBy('slotStart')
    .orderBy('seq')
    .execute();

  const arranged = [...timezones].flatMap(([id, timezone]) => {
    const visits = rows.filter(({ jobId }) => jobId === id);
    const revision = 1 + Math.max(...visits.map((visit) => visit.revision ?? 0));
    return visits.length > 1 ? arrangeSeries(visits, zoneNamed(timezone), revision) : [];
  });
  if (arranged.length > 0)
    await trx
      .updateTable('bookings')
      .set({ series: sql`${JSON.stringify(Object.fromEntries(arranged))}::jsonb -> id::text` })
      .where('id', '=', anyOf(arranged.map(([id]) => id)))
      .execute();
  return new Map(arranged);
}
