import type { LinkAnswer } from '@tradesman/contract/api/job-links';
import type { Quote } from '@tradesman/contract/api/jobs';
import { dotted } from '@tradesman/contract/text/formats';
import { sayLines } from '@tradesman/contract/text/priced-lines';
import { html, type Content, type Html } from '../../../html/html';
import { icon } from '../../../html/icon';
import { saySpan } from '../../../time/say-span';
import { effectOnPrice } from '../../billing/papers/quote-paper';
import { PAPER_WORDING } from '../../billing/papers/wording';
import { badge } from './badge';
import type { View } from './link-handler';
import { answersTo, haveDatesGone } from './open-answers';
import { pdfLink } from './papers';

const TONES = { open: 'waiting', accepted: 'good', declined: 'danger', expired: 'muted' } as const;

type Shown = Quote & { status: keyof typeof TONES };

/** Latest first: what is open or agreed, and the last one if it was declined or has expired. */
export function quotesToShow(quotes: Quote[]): Shown[] {
  return quotes
    .filter((quote): quote is Shown => quote.status in TONES)
    .filter((quote) => quote.status === 'open' || quote.status === 'accepted' || quote === quotes.at(-1))
    .reverse();
}

export function quoteSection(quote: Shown, view: View): Html {
  const { path, now, words } = view;
  const choice = (answer: LinkAnswer): Html =>
    html`<a class="button ${answer !== 'accept' && 'secondary'}" href="${path}/quotes/${quote.id}/${answer}">
      ${words.answer[answer]}
    </a>`;
  return html`<section>
    <div class="row wrap between">
      <h2>${quoteTitle(quote, view)}</h2>
      ${badge(TONES[quote.status], words.quoteStatus[quote.status])}
    </div>
    ${quoteTerms(quote, view)} ${quote.lines.length > 0 && pdfLink('quotes', quote.id, view)}
    ${answersTo(quote, now).map(choice)}
  </section>`;
}

export function quoteTitle({ lines, title }: Quote, { words }: View): string {
  return dotted(lines.length > 0 ? words.quote : words.visitsOffered, title);
}

export function quoteTerms(quote: Quote, view: View): Html {
  const { words, formats } = view;
  const { status, lines, visits, note, lookOnly, validUntil } = quote;
  const day = (visit: Quote['visits'][number]): Html =>
    html`<li class="row">
      ${icon('calendar')}
      <b class="grow">${formats.shortDate(visit.localStart)}</b>
      <span class="small">${saySpan(visit, formats)}</span>
    </li>`;
  return html`${[
    lines.length > 0 && price(quote, view),
    visits.length > 0 &&
      html`<ul class="card divided">
        ${visits.map(day)}
      </ul>`,
    lookOnly && html`<p>${PAPER_WORDING[formats.language].lookOnly}</p>`,
    note && html`<p class="lines" dir="auto">${note.trim()}</p>`,
    status === 'open' && html`<p class="small">${words.validUntil(formats.dateWithYear(validUntil))}</p>`,
  ]}`;
}

function price(quote: Quote, { job, formats }: View): Html {
  const { lines, steps, total } = sayLines(quote, formats);
  const row = (label: Content, amount: Content, ...details: (string | false)[]): Html =>
    html`<li class="row">
      <div class="grow">
        ${label} ${details.map((detail) => detail && html`<p class="small">${detail}</p>`)}
      </div>
      <span class="whole">${amount}</span>
    </li>`;
  const strong = (text: string): Html => html`<b class="heading">${text}</b>`;

  return html`<ul class="card divided">
    ${[...lines, ...steps].map(({ label, amount, detail }) => row(label, amount, detail))}
    ${row(strong(total.label), strong(total.amount), total.detail, effectOnPrice(quote, job.quotes, formats))}
  </ul>`;
}

/** What came of an answer, or what stands in its way. It is read from the quote, so a reload never misleads. */
export function outcome(quote: Quote, { name, now, words }: View): Content {
  const told = (what: string): Html =>
    html`<p class="notice tone-good" role="status">${what} ${words.hasBeenTold(name)}</p>`;
  const warning = (text: string): Html => html`<p class="notice tone-waiting" role="status">${text}</p>`;
  const { status } = quote;
  if (status === 'accepted' || status === 'declined') return told(words.outcome[status]);
  if (status !== 'open') return warning(words.outcome[status]);
  if (quote.newDatesAsked) return told(words.outcome.datesAsked);
  return haveDatesGone(quote, now) && warning(words.outcome.datesGone);
}
