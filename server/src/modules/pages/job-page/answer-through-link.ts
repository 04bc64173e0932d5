import type { jobLinksApi } from '@tradesman/contract/api/job-links';
import type { Quote } from '@tradesman/contract/api/jobs';
import { html } from '../../../html/html';
import type { Call } from '../../../http/route';
import { changeJob } from '../../jobs/change-job';
import type { OpenLink } from '../../jobs/links/open-link';
import { settleQuote, wantNewDates } from '../../jobs/quotes/answer-quote';
import { linkHandler } from './link-handler';
import { answersTo, quotesBehind } from './open-answers';
import { quoteTerms, quoteTitle } from './quotes';

type Answering = Call<typeof jobLinksApi.answer>;

// Opening a link only asks, because messaging apps open every one for its preview.
export const confirmAnswer = linkHandler(async (call: Answering, view) => {
  const { answer } = call.params;
  const { name, path, words } = view;
  const quote = answerable(call, view);
  if (!quote) return toOutcome(call, view);

  const title = words.question[answer];
  const books = answer === 'accept' && quote.visits.length > 0 && words.books(quote.visits.length);
  const body = html`<main>
    <h1>${title}</h1>
    <section>
      <h2>${quoteTitle(quote, view)}</h2>
      ${quoteTerms(quote, view)}
    </section>
    <p>${books} ${words.willBeTold(name)}</p>
    <form class="stack" method="post">
      <button class="${answer === 'decline' && 'danger'}">${words.confirm[answer]}</button>
      <a class="button secondary" href="${path}">${words.back}</a>
    </form>
  </main>`;
  return { title, body };
});

/** An answer that comes twice or too late changes nothing, and leads to the same page. */
export const takeAnswer = linkHandler(async (call: Answering, view) => {
  const { params, now } = call;
  const { jobId, tradesperson } = view.job;
  // Asked before the lock too, which a link with nothing to answer has no right to hold.
  if (!answerable(call, view)) return toOutcome(call, view);
  await changeJob(call, { jobId, partyId: tradesperson.id }, async (trx, job) => {
    if (!answerable(call, { ...view, job })) return;
    if (params.answer === 'other-dates') await wantNewDates(trx, job, params.id, now);
    else await settleQuote(trx, job, params.id, params.answer === 'accept' ? 'accepted' : 'declined', now);
  });
  return toOutcome(call, view);
});

function answerable({ params, now }: Answering, link: OpenLink): Quote | undefined {
  return quotesBehind(link, now).find(
    (quote) => quote.id === params.id && answersTo(quote, now).includes(params.answer),
  );
}

function toOutcome({ params }: Answering, { path }: OpenLink): { seeOther: string } {
  return { seeOther: `${path}?quote=${params.id}` };
}
