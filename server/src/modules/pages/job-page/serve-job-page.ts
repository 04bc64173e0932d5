import type { Booking } from '@tradesman/contract/api/bookings';
import type { jobLinksApi } from '@tradesman/contract/api/job-links';
import { overdueAt } from '@tradesman/contract/rules/booking-state';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { DAY, HOUR, MINUTE, SECOND } from '@tradesman/contract/rules/durations';
import { LONGEST_TITLE } from '@tradesman/contract/rules/profile';
import { dotted } from '@tradesman/contract/text/formats';
import { avatar } from '../../../html/avatar';
import { html, type Content, type Html } from '../../../html/html';
import type { Call } from '../../../http/route';
import { zoneNamed } from '../../../time/zone';
import { showBooking } from '../../jobs/bookings/show-booking';
import { pageUrlOf } from '../../people/tradespeople/page-address';
import { photoUrl } from '../../photos/photo-url';
import { invoiceSections } from './invoices';
import { linkHandler, type View } from './link-handler';
import { quotesBehind } from './open-answers';
import { outcome, quoteSection, quotesToShow } from './quotes';
import { allVisits, visitInHand } from './visits';

type PageCall = Call<typeof jobLinksApi.page>;

export const serveJobPage = linkHandler(async (call: PageCall, view) => {
  const { query, reply, now } = call;
  const { job, name } = view;
  const visits = job.bookings.map((booking) => showBooking(booking, 'customer', now));
  const quotes = quotesBehind(view, now);
  const shown = quotesToShow(quotes);
  const invoices = await invoiceSections(call.db, view);

  const reloadIn = query.still ? undefined : timeToReload(visits, now);
  if (reloadIn) reply.header('refresh', reloadIn / SECOND);
  const sections = [
    whoIsComing(view),
    quotes.map((quote) => (quote.id === query.quote || quote.status === 'open') && outcome(quote, view)),
    visitInHand(visits, view),
    shown.map((quote) => quote.status === 'open' && quoteSection(quote, view)),
    invoices.unpaid,
    allVisits(visits, view),
    invoices.settled,
    shown.map((quote) => quote.status !== 'open' && quoteSection(quote, view)),
    view.isForClient && (await forNextTime(call, view)),
    freshness(!!reloadIn, view),
  ];
  return { title: dotted(name, job.serviceName), body: html`<main>${sections}</main>` };
});

/** Each minute from a day before a visit. Until then each hour, for a page that was left open. */
function timeToReload(visits: Booking[], now: Date): number | undefined {
  const next = visits.find((visit) => isActive(visit.status) && now < overdueAt(visit));
  return next && (Date.parse(next.slotStart) - now.getTime() < DAY ? MINUTE : HOUR);
}

function whoIsComing({ job, name }: View): Html {
  const { photoId, deleted } = job.tradesperson;
  return html`<header class="row">
    ${avatar(name, photoId && !deleted ? photoUrl(photoId) : null)}
    <div>
      <h1 class="${name.length > LONGEST_TITLE && 'heading'}">${name}</h1>
      <p>${job.serviceName}</p>
    </div>
  </header>`;
}

async function forNextTime(
  { db, settings }: PageCall,
  { job: { tradesperson }, words }: View,
): Promise<Content> {
  const profile = await db
    .selectFrom('profiles')
    .select('pageCode')
    .where('userId', '=', tradesperson.id)
    .executeTakeFirst();
  if (!profile) return null;
  const pageUrl = pageUrlOf(settings.publicUrl, { ...tradesperson, ...profile });
  return html`<section>
    <h2>${words.nextTime}</h2>
    <a class="button secondary" href="${pageUrl}">${words.bookOnline}</a>
  </section>`;
}

/** Whoever reads with a screen reader must be able to stop the reloading. */
function freshness(reloads: boolean, { job: { timezone }, path, now, words, formats }: View): Html {
  const when = formats.dateAndTime(zoneNamed(timezone).localTime(now.getTime()));
  return html`<footer class="small">
    ${dotted(words.checkedAt(when), formats.zoneTime(timezone))}
    <a class="link" href="${path}${reloads && '?still=true'}"
      >${reloads ? words.stopUpdating : words.update}</a
    >
  </footer>`;
}
