import { sql, type RawBuilder } from 'kysely';
import { textItems, type Item, type RemoveItem } from '../../../user-content';
import type { LoadedJob } from '../load-jobs';

export const NO_WORDS = '—';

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

export const removeLineWording: RemoveItem = (trx, { id: jobId, text }) =>
  trx
    .updateTable('quotes')
    .set({ lines: linesWithout(text) })
    .where('jobId', '=', jobId)
    .execute();

/** The line keeps its quantity, price and tax, so no total changes. */
export function linesWithout(wording: string | null): RawBuilder<string> {
  return sql`to_jsonb(array(
    select case when line ->> 'description' = ${wording}
      then line || jsonb_build_object('description', ${NO_WORDS}::text) else line end
    from jsonb_array_elements(lines) line))`;
}
