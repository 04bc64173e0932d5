import type { Review } from '@tradesman/contract/api/reviews';
import { dotted } from '@tradesman/contract/text/formats';
import { html, type Content, type Html } from '../../../html/html';
import { zoneNamed } from '../../../time/zone';
import { profileInApp } from './app-paths';
import type { PageFacts } from './read-page';
import type { Voice } from './wording';

const LONGEST_COMMENT = 400;
const LONGEST_REPLY = 200;

export function pastWork(photoUrls: string[], { words }: Voice): Content {
  if (photoUrls.length === 0) return null;
  const photo = (url: string, index: number): Html =>
    html`<a href="${url}"
      ><img src="${url}?size=thumbnail" alt="${words.photo(index + 1)}" loading="lazy"
    /></a>`;
  return html`<section>
    <h2>${words.pastWork}</h2>
    <div class="photos thirds">${photoUrls.map(photo)}</div>
  </section>`;
}

export function latestReviews({ tradesperson, reviews }: PageFacts, voice: Voice): Content {
  if (reviews.length === 0) return null;
  const { words } = voice;
  return html`<section>
    <h2>${words.reviews}</h2>
    ${reviews.map((review) => reviewCard(review, tradesperson.timezone, voice))}
    <a class="link" href="${profileInApp(tradesperson.id)}">${words.allReviews}</a>
  </section>`;
}

function reviewCard(review: Review, timezone: string, { words, formats }: Voice): Html {
  const { authorName, stars, serviceName, createdAt, comment, reply } = review;
  const month = formats.monthTitle(zoneNamed(timezone).localTime(Date.parse(createdAt)));
  return html`<article class="card stack">
    <div>
      <p class="row">
        <b class="grow">${authorName}</b>
        <span class="star whole" role="img" aria-label="${words.outOfFive(stars)}"
          >${'★'.repeat(stars)}<span>${'☆'.repeat(5 - stars)}</span></span
        >
      </p>
      <p class="small">${dotted(serviceName, month)}</p>
    </div>
    ${comment && excerpt(comment, LONGEST_COMMENT)}
    ${
      reply &&
      html`<div class="notice reply">
        <p class="small">${words.reply}</p>
        ${excerpt(reply, LONGEST_REPLY)}
      </div>`
    }
  </article>`;
}

/** A long text ends at a whole word, where one is near. */
function excerpt(text: string, longest: number): Html {
  const whole = text.trim();
  const start = Array.from(whole).slice(0, longest).join('');
  const shown = start === whole ? whole : `${start.replace(/\s+\S{0,30}$/, '')}…`;
  return html`<p class="lines" dir="auto">${shown}</p>`;
}
