import { randomBytes } from 'node:crypto';
import { DAYS_A_LINK_LASTS, jobLinksApi } from '@tradesman/contract/api/job-links';
import type { Translated } from '@tradesman/contract/text/language';
import { sql } from 'kysely';
import { ApiError, notFound } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { loadJobOf } from '../load-jobs';
import { linkWorks, nextCheck } from './link-life';

const TOKEN_BYTES = 16;
const REQUESTS_REMEMBERED = 20;

const NOTHING_TO_FOLLOW: Translated = {
  en: `This job has no link any more: it ended over ${DAYS_A_LINK_LASTS} days ago, or its customer has left.`,
  fr: `Cette intervention n’a plus de lien : elle date de plus de ${DAYS_A_LINK_LASTS} jours, ou son client est parti.`,
};

export function linkPath(token: string): string {
  return jobLinksApi.page.path.replace(':token', token);
}

/** Gives the caller's link. One that they already have is replaced only under a `requestId` that it has not seen. */
export async function makeLink(
  call: Call<typeof jobLinksApi.keep>,
  requestId?: string,
): Promise<{ url: string }> {
  const { db, caller, params, settings, now } = call;
  const job = await loadJobOf(db, params.id, caller, now);
  if (!linkWorks(job, caller.id, now)) throw new ApiError('wrong_status', { message: NOTHING_TO_FOLLOW });

  const own = { jobId: job.jobId, ownerId: caller.id };
  // In hex, since messaging apps leave a closing "-" or "_" out of a link.
  const fresh = { token: randomBytes(TOKEN_BYTES).toString('hex'), createdAt: now };
  await db
    .insertInto('jobLinks')
    .values({ ...own, ...fresh, requestIds: requestId ? [requestId] : [], dueAt: nextCheck(job, now) })
    .onConflict((conflict) =>
      conflict
        .columns(['jobId', 'ownerId'])
        .doUpdateSet({
          ...fresh,
          requestIds: sql`(excluded.request_ids || job_links.request_ids)[1:${sql.lit(REQUESTS_REMEMBERED)}]`,
        })
        .where(sql<boolean>`not job_links.request_ids @> excluded.request_ids`),
    )
    .execute();
  const { token } = await db
    .selectFrom('jobLinks')
    .select('token')
    .where((is) => is.and(own))
    .executeTakeFirstOrThrow(notFound);
  return { url: settings.publicUrl + linkPath(token) };
}
