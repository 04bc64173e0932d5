import type { reportsApi, ReportTarget } from '@tradesman/contract/api/reports';
import type { Translated } from '@tradesman/contract/text/language';
import { sql, type RawBuilder } from 'kysely';
import { invalidField, notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { isKnownTo } from '../account/is-known-to';

const ONES_OWN: Translated = {
  en: 'You cannot report what you wrote yourself.',
  fr: 'Vous ne pouvez pas signaler ce que vous avez écrit.',
};

/** The report keeps a copy of the text, so that rewording it afterwards hides nothing. */
export async function makeReport(call: Call<typeof reportsApi.create>): Promise<{ id: string }> {
  const { db, caller, body, now } = call;
  const { rows } = await sql<{ subjectId: string; otherPartyId: string | null; excerpt: string }>`
    select * from (${evidence(body, caller.id)}) as evidence (subject_id, other_party_id, excerpt)`.execute(
    db,
  );
  const [found] = rows;
  if (!found) throw notFound();
  if (found.subjectId === caller.id) throw invalidField('targetId', ONES_OWN);
  return db
    .insertInto('reports')
    .values({ ...body, ...found, note: body.note?.trim() || null, reporterId: caller.id, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Who wrote it, to or about whom, and what it says. There is no row unless the reporter can see it. */
function evidence({ kind, targetId }: ReportTarget, reporterId: string): RawBuilder<unknown> {
  switch (kind) {
    case 'message':
      return sql`
        select sender_id, recipient_id, text from messages where id = ${targetId} and recipient_id = ${reporterId}`;
    case 'review':
      return sql`
        select customer_id, tradesperson_id, concat_ws(' · ', stars || '/5', comment)
        from reviews where id = ${targetId} and not hidden`;
    case 'reply':
      return sql`
        select tradesperson_id, customer_id, reply
        from reviews where id = ${targetId} and not hidden and reply is not null`;
    case 'profile':
      return sql`
        select id, null::uuid, concat_ws(
          chr(10), display_name, nullif(bio, ''), nullif(array_to_string(skills, ', '), ''),
          (select string_agg(name, ', ' order by seq) from services where tradesperson_id = users.id))
        from users left join profiles on user_id = id
        where id = ${targetId} and deletion_requested_at is null and ${isKnownTo(reporterId)}`;
  }
}
