import type { Booking } from '@tradesman/contract/api/bookings';
import type { Tone } from '@tradesman/contract/look/tokens';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { minutesBetween } from '@tradesman/contract/rules/durations';
import { DIARY_STATUSES } from '@tradesman/contract/rules/job-days';
import { html, type Content, type Html } from '../../../html/html';
import { saySpan } from '../../../time/say-span';
import { isUnsettled } from '../../jobs/job-state';
import { badge } from './badge';
import type { View } from './link-handler';

type Standing = keyof View['words']['standing'];

const TONES: Record<Standing, Tone> = {
  requested: 'waiting',
  confirmed: 'good',
  moved: 'waiting',
  onTheWay: 'indigo',
  late: 'waiting',
  in_progress: 'good',
  completed: 'primary',
  declined: 'danger',
  cancelled: 'danger',
  expired: 'muted',
};

/** The visit that the reader is waiting for or, failing that, the last. */
export function visitInHand(visits: Booking[], view: View): Html {
  const { job, name, now, words, formats } = view;
  const isAhead = ({ status, slotEnd, delayMinutes }: Booking): boolean =>
    isActive(status) && minutesBetween(slotEnd, now) < delayMinutes;
  const visit =
    visits.find(isAhead) ?? visits.findLast(({ status }) => DIARY_STATUSES.includes(status)) ?? visits.at(-1);
  if (!visit) return html`<p class="card">${isUnsettled(job) ? words.noVisitYet : words.noVisit}</p>`;

  const { status, localStart, localExpected, localSetOff } = visit;
  const sentences = [
    status === 'requested' && words.awaitsAnswer(name),
    standingsOf(visit).includes('moved') && words.isNewTime,
    localExpected && words.bookedFor(formats.time(localStart)),
    localSetOff && words.setOff(formats.time(localSetOff)),
    !DIARY_STATUSES.includes(status) && new Date(visit.slotEnd) > now && words.nobodyComes,
  ].filter(Boolean);
  return html`<section class="card">
    ${badges(visit, view)}
    <h2>
      ${formats.nearDate(localExpected ?? localStart, now)}<br />
      <span class="title"
        >${localExpected ? words.expected(formats.time(localExpected)) : saySpan(visit, formats)}</span
      >
    </h2>
    ${sentences.length > 0 && html`<p>${sentences.join(' ')}</p>`}
  </section>`;
}

export function allVisits(visits: Booking[], view: View): Content {
  if (visits.length < 2) return null;
  return html`<section>
    <h2>${view.words.allVisits}</h2>
    <ul class="card divided">
      ${visits.map(
        (visit) =>
          html`<li class="row wrap between">
            <div>
              <b>${view.formats.nearDate(visit.localStart, view.now)}</b>
              <p class="small">${saySpan(visit, view.formats)}</p>
            </div>
            ${badges(visit, view)}
          </li>`,
      )}
    </ul>
  </section>`;
}

function badges(visit: Booking, { words }: View): Html {
  return html`<p class="row wrap">
    ${standingsOf(visit).map((standing) => badge(TONES[standing], words.standing[standing]))}
  </p>`;
}

function standingsOf(visit: Booking): Standing[] {
  const { status, localSetOff, localExpected, statusHistory, acceptedProposals } = visit;
  if (localSetOff) return localExpected ? ['onTheWay', 'late'] : ['onTheWay'];
  if (localExpected) return ['late'];
  const hasMoved =
    statusHistory.some(({ kind }) => kind === 'moved') ||
    acceptedProposals.some(({ slotStart }) => slotStart);
  return hasMoved && (status === 'requested' || status === 'confirmed') ? [status, 'moved'] : [status];
}
