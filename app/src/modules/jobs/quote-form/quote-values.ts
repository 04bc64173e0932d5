import type { Job, Quote } from '@tradesman/contract/api/jobs';
import { quotesApi } from '@tradesman/contract/api/quotes';
import { faultsFrom } from '@tradesman/contract/text/field-faults';
import type { Language } from '@tradesman/contract/text/language';
import * as z from 'zod';
import type { DraftIdentity } from '../../../editing/with-draft';
import { visitTimeOf, type VisitTime } from '../../diary/visit-sheet';
import { linesAsTyped, linesToSend, readLines, type TypedLines } from '../lines/typed-lines';
import { hasPrice } from '../quotes/job-stage';

/** What a quote and an offer of visits both hold. The times become visits once the diary has checked them. */
export interface TypedOffer {
  times: VisitTime[];
  note: string;
}

export interface TypedQuote extends TypedOffer, TypedLines {
  title: string;
  /** Null for the usual 30 days from when it is sent. */
  validUntil: string | null;
  effect: 'adds' | 'replaces';
  lookOnly: boolean;
}

export type QuoteKind = 'quote' | 'offer';

export function latestOf(job: Job, kind: QuoteKind): Quote | undefined {
  return job.quotes.filter((quote) => hasPrice(quote) === (kind === 'quote')).at(-1);
}

/** A draft from before the job's latest quote was sent after all, or overtaken on another device. */
export function draftOf(job: Job, kind: QuoteKind): DraftIdentity {
  return { name: `${kind}.${job.id}`, basis: latestOf(job, kind)?.id ?? '' };
}

/** A form starts from the latest of its kind, unless that was accepted: what follows then is something new. */
function revisedBy(job: Job, kind: QuoteKind): Quote | undefined {
  const latest = latestOf(job, kind);
  return latest?.status === 'accepted' ? undefined : latest;
}

export function firstOffer(job: Job, kind: QuoteKind, today: string): TypedOffer {
  const { visits = [], note } = revisedBy(job, kind) ?? {};
  return { times: visits.map(visitTimeOf).filter(({ date }) => date >= today), note: note ?? '' };
}

export function firstQuote(job: Job, blank: TypedLines, today: string, language: Language): TypedQuote {
  const revised = revisedBy(job, 'quote');
  return {
    ...firstOffer(job, 'quote', today),
    ...(revised ? linesAsTyped(revised, language) : blank),
    title: revised?.title ?? '',
    validUntil: revised?.status === 'open' && revised.validUntil > today ? revised.validUntil : null,
    effect: (revised?.adds ?? job.agreedPrice !== null) ? 'adds' : 'replaces',
    lookOnly: revised?.lookOnly ?? false,
  };
}

export const offerForm = z.object({
  times: z.array(z.custom<VisitTime>()),
  note: quotesApi.offerVisits.body.shape.note.unwrap().unwrap(),
});

export type QuoteBody = z.output<typeof quotesApi.send.body>;

/** `nameOf` describes a lone price, for which nobody is asked to write a line. */
export function quoteForm(
  language: Language,
  nameOf: (typed: TypedQuote) => string,
): z.ZodType<QuoteBody, TypedQuote> {
  return z
    .custom<TypedQuote>()
    .superRefine(faultsFrom((typed) => readLines(typed, language).faults))
    .transform((typed): z.input<typeof quotesApi.send.body> => {
      const { title, note, validUntil, effect, lookOnly } = typed;
      const priced = linesToSend(typed, language, nameOf(typed));
      return { ...priced, title, note, validUntil, lookOnly, adds: effect === 'adds' };
    })
    .pipe(quotesApi.send.body);
}
