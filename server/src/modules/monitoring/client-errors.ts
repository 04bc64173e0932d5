import { MONITORED_DAYS, type ClientError, type monitoringApi } from '@tradesman/contract/api/monitoring';
import type { Page } from '@tradesman/contract/api/paging';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { withoutPersonalData } from '@tradesman/contract/rules/error-reports';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { sha256 } from '../../http/access';
import { pageBySeq } from '../../http/page-by-seq';
import type { Call } from '../../http/route';

const MAX_DISTINCT_ERRORS = 1000;

export async function recordError({ db, body, now }: Call<typeof monitoringApi.reportError>): Promise<void> {
  const report = JSON.stringify({
    ...body,
    ...withoutPersonalData(body),
    appVersion: /^\d{1,4}\.\d{1,4}\.\d{1,4}/.exec(body.appVersion)?.[0] ?? '',
  });
  await db
    .insertInto('clientErrors')
    .values({ fingerprint: sha256(report), report, firstSeenAt: now, lastSeenAt: now })
    .onConflict((seen) =>
      seen
        .column('fingerprint')
        .doUpdateSet({ seq: sql`default`, count: sql`client_errors.count + 1`, lastSeenAt: now }),
    )
    .execute();
}

export function listErrors({ db, query }: Call<typeof monitoringApi.listErrors>): Promise<Page<ClientError>> {
  return pageBySeq(db.selectFrom('clientErrors').selectAll(), 'desc', query, (row) => ({
    ...row.report,
    id: row.fingerprint.toString('hex'),
    count: row.count,
    firstSeenAt: row.firstSeenAt.toISOString(),
    lastSeenAt: row.lastSeenAt.toISOString(),
  }));
}

export async function forgetOldErrors({ db }: Context, now: Date): Promise<void> {
  await sql`
    delete from client_errors
    where last_seen_at <= ${shift(now, -MONITORED_DAYS * DAY)}
      or seq <= (select seq from client_errors order by seq desc offset ${MAX_DISTINCT_ERRORS} limit 1)`.execute(
    db,
  );
}
