import type { Slot } from '@tradesman/contract/api/availability';
import type { Service, Tradesperson } from '@tradesman/contract/api/tradespeople';
import { dotted } from '@tradesman/contract/text/formats';
import { sayRates } from '@tradesman/contract/text/rates';
import { sayHours } from '@tradesman/contract/text/working-week';
import { html, type Content, type Html } from '../../../html/html';
import { calendarInApp, profileInApp } from './app-paths';
import type { PageFacts } from './read-page';
import type { Voice } from './wording';

const SERVICES_SHOWN = 10;

export function freeTimes({ free }: PageFacts, now: Date, { words, formats }: Voice): Html {
  if (!free) return html`<p class="notice tone-waiting">${words.notBookable}</p>`;
  if (free.slots.length === 0) return html`<p class="notice tone-waiting">${words.noFreeTime}</p>`;

  const { id: serviceId, tradespersonId, name } = free.service;
  const time = ({ start, localStart }: Slot): Html =>
    html`<a class="tone-primary" href="${calendarInApp(tradespersonId, { serviceId, start })}">
      ${formats.nearDate(localStart, now)} <b class="heading">${formats.time(localStart)}</b>
    </a>`;
  return html`<section>
    <div>
      <h2>${words.nextFree}</h2>
      <p class="small">${dotted(name, formats.zoneTime(free.timezone))}</p>
    </div>
    <div class="times thirds">${free.slots.map(time)}</div>
  </section>`;
}

export function urgentCalls({ id, onCall }: Tradesperson, now: Date, { words, formats }: Voice): Content {
  if (!onCall) return null;
  return html`<a class="notice tone-good" href="${profileInApp(id)}">
    <b>${words.onCallUntil(formats.dateAndTime(onCall.localUntil, now))}</b><br />${sayRates(onCall, formats)}
  </a>`;
}

export function prices(tradesperson: Tradesperson, voice: Voice): Content {
  const { id, services, bookable } = tradesperson;
  if (services.length === 0) return null;
  const { words } = voice;
  const rates = sayRates(tradesperson, voice.formats);
  const row = (service: Service): Html =>
    bookable
      ? html`<a class="row" href="${calendarInApp(id, { serviceId: service.id })}"
          >${terms(service, voice)}</a
        >`
      : html`<div class="row">${terms(service, voice)}</div>`;
  return html`<section>
    <h2>${words.prices}</h2>
    <div class="card divided">
      ${services.slice(0, SERVICES_SHOWN).map(row)}${rates && html`<p class="row small">${rates}</p>`}
    </div>
    ${services.length > SERVICES_SHOWN && html`<a class="link" href="${profileInApp(id)}">${words.allServices(services.length)}</a>`}
  </section>`;
}

function terms({ name, durationMinutes, priceFrom, currency }: Service, { words, formats }: Voice): Html {
  const price =
    priceFrom === null
      ? html`<span class="small">${words.onQuote}</span>`
      : html`<span class="small">${words.from}</span> <b>${formats.money(priceFrom, currency)}</b>`;
  return html`<div class="grow">
      <b>${name}</b>
      <p class="small">${formats.duration(durationMinutes)}</p>
    </div>
    <p class="whole">${price}</p>`;
}

export function workingHours(tradesperson: Tradesperson, { words, formats }: Voice): Content {
  const rows = sayHours(tradesperson, formats).map(
    ({ days, times }) =>
      html`<p class="row"><span class="grow">${days}</span> <span class="lines">${times}</span></p>`,
  );
  if (rows.length === 0) return null;
  return html`<section>
    <h2>${words.hours}</h2>
    <div class="card divided">${rows}</div>
  </section>`;
}
