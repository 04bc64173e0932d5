import { sql } from 'kysely';
import { textItems, type Item, type RemoveItem } from '../../../user-content';
import type { LoadedJob } from '../load-jobs';

const NO_WORDS = '—';

/** The words of a job's quotes, latest first. One that replaces another repeats most of it, so they go by the job. */
export function quoteItems({ jobId, quotes }: LoadedJob): Item[] {
  const latestFirst = quotes.toReversed();
  const lines = latestFirst.flatMap((quote) => quote.lines);
  return [
    ...textItems('quote_title', jobId, ...latestFirst.map(({ title }) => title)),
    ...textItems('quote_note', jobId, ...latestFirst.map(({ note }) => note)),
    ...textItems('quote_line', jobId, ...lines.map(({ description }) => description)),
  ].filter(({ text }) => text !== NO_WORDS);
}

/** Like a service's name, it goes from all of its author's work. */
export const removeQuoteTitle: RemoveItem = (trx, { author, text }) =>
  trx
    .updateTable('quotes')
    .set({ title: null })
    .where((is) => is.and({ tradespersonId: author.id, title: text }))
    .execute();

export const removeQuoteNote: RemoveItem = (trx, { id: jobId, text }) =>
  trx
    .updateTable('quotes')
    .set({ note: null })
    .where((is) => is.and({ jobId, note: text }))
    .execute();

/** The line keeps its quantity, price and tax, so no total changes. */
export const removeLineWording: RemoveItem = (trx, { id: jobId, text }) =>
  trx
    .updateTable('quotes')
    .set({
      lines: sql<string>`to_jsonb(array(
        select case when line ->> 'description' = ${text}
          then line || jsonb_build_object('description', ${NO_WORDS}::text) else line end
        from jsonb_array_elements(lines) line))`,
    })
    .where('jobId', '=', jobId)
    .execute();
