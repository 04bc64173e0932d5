import type { reportsApi } from '@tradesman/contract/api/reports';
import type { Translated } from '@tradesman/contract/text/language';
import { sql, type Insertable } from 'kysely';
import type { Tables } from '../../db/schema';
import { invalidField, notFound } from '../../http/api-error';
import { createOnce } from '../../http/create-once';
import type { Call } from '../../http/route';
import type { Content } from '../../user-content';
import { READERS } from './kinds';

const ONES_OWN: Translated = {
  en: 'You cannot report what you wrote yourself.',
  fr: 'Vous ne pouvez pas signaler ce que vous avez écrit.',
};

// Only a job's quotes can be longer, and those cannot be reworded.
const MAX_EXCERPT_LENGTH = 20_000;
const MAX_NOTES_LENGTH = sql.lit(5000);
const BOTH_NOTES = sql<string | null>`case
  when excluded.note is null or strpos(reports.note, excluded.note) > 0 then reports.note
  else left(concat_ws(chr(10), reports.note, excluded.note), ${MAX_NOTES_LENGTH}) end`;

export const makeReport = createOnce(insertReport, ({ db, newId }) =>
  db.selectFrom('reports').select('id').where('id', '=', newId).executeTakeFirst(),
);

/** Reporting the same text again only adds to the open report. */
async function insertReport(call: Call<typeof reportsApi.create>): Promise<{ id: string }> {
  const { db, caller, body, now } = call;
  const content = await READERS[body.kind](db, { targetId: body.targetId, viewerId: caller.id }, now);
  if (!content?.items.length) throw notFound();
  if (content.authorId === caller.id) throw invalidField('targetId', ONES_OWN);

  const evidence = evidenceOf(content);
  const note = body.note?.trim() || null;
  return db
    .insertInto('reports')
    .values({ ...body, ...evidence, id: call.newId, note, reporterId: caller.id, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .expression(sql`kind, target_id, reporter_id, md5(excerpt)`)
        .doUpdateSet({ reason: body.reason, note: BOTH_NOTES, photoIds: evidence.photoIds }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
}

type Evidence = Pick<Insertable<Tables['reports']>, 'subjectId' | 'otherPartyId' | 'excerpt' | 'photoIds'>;

/** A report keeps a copy of the text, so that rewording it afterwards hides nothing. */
export function evidenceOf({ authorId, otherPartyId, items }: Content): Evidence {
  return {
    subjectId: authorId,
    otherPartyId,
    excerpt: items
      .flatMap(({ text }) => text ?? [])
      .join('\n')
      .slice(0, MAX_EXCERPT_LENGTH),
    photoIds: items.filter(({ text }) => text === null).map(({ id }) => id),
  };
}
