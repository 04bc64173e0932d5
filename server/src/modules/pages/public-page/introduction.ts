import type { ShownQualification } from '@tradesman/contract/api/qualifications';
import { LONGEST_TITLE, roughly } from '@tradesman/contract/rules/profile';
import { dotted } from '@tradesman/contract/text/formats';
import { avatar } from '../../../html/avatar';
import { html, type Content, type Html } from '../../../html/html';
import { icon } from '../../../html/icon';
import { profileInApp } from './app-paths';
import type { Introduced } from './read-page';
import type { Voice } from './wording';

const QUALIFICATIONS_SHOWN = 4;

/** Electrician · Leeds and 20 km around */
export function tagline({ trades, serviceRadiusKm, town }: Introduced, { words, formats }: Voice): string {
  return dotted(formats.trades(trades), words.area(serviceRadiusKm, town?.city));
}

export function heading(tradesperson: Introduced, voice: Voice): Html {
  const { displayName, photoUrl } = tradesperson;
  return html`<header class="row">
    ${avatar(displayName, photoUrl)}
    <div>
      <h1 class="${displayName.length > LONGEST_TITLE && 'heading'}">${displayName}</h1>
      <p class="small">${tagline(tradesperson, voice)}</p>
    </div>
  </header>`;
}

/** The reasons to trust them: the rating, what was checked, and how reliable they have been. */
export function record(tradesperson: Introduced, voice: Voice): Html {
  const { words, formats } = voice;
  const { id, qualifications, reliability } = tradesperson;
  const { jobsKept, timeToAnswer } = reliability;
  const checkedFirst = qualifications.toSorted((a, b) => Number(!a.checkedOn) - Number(!b.checkedOn));
  const lines: Content[] = [
    rating(tradesperson, voice),
    ...checkedFirst.slice(0, QUALIFICATIONS_SHOWN).map((shown) => qualification(shown, voice)),
    qualifications.length > QUALIFICATIONS_SHOWN &&
      html`<a class="link" href="${profileInApp(id)}">${words.allQualifications(qualifications.length)}</a>`,
    jobsKept && [
      icon('calendar'),
      words.kept(Math.round(jobsKept.share * jobsKept.sampleSize), jobsKept.sampleSize),
    ],
    timeToAnswer && [icon('clock'), words.answers(formats.duration(roughly(timeToAnswer.medianMinutes)))],
  ];
  return html`<ul class="card stack">
    ${lines.map((line) => line && html`<li class="row">${line}</li>`)}
  </ul>`;
}

function rating({ ratingAvg, ratingCount, reviewerCount }: Introduced, { words, formats }: Voice): Html {
  if (ratingAvg === null) return html`<b>${words.new}</b> <span class="small">${words.noReviews}</span>`;
  const average = formats.rating(ratingAvg);
  return html`<b class="whole" role="img" aria-label="${words.outOfFive(average)}"
      ><span class="star">★</span> ${average}</b
    >
    <span class="small">${words.reviewsFrom(ratingCount, reviewerCount)}</span>`;
}

function qualification({ title, issuer, checkedOn }: ShownQualification, { words, formats }: Voice): Html {
  const status = checkedOn ? words.checked(formats.dateWithYear(checkedOn)) : words.selfDeclared;
  return html`${icon(checkedOn ? 'checked' : 'document')}
    <div>
      ${title}
      <p class="small">${dotted(status, issuer)}</p>
    </div>`;
}

export function about({ bio, skills }: Introduced, { words }: Voice): Content {
  if (!bio.trim() && skills.length === 0) return null;
  return html`<section>
    <h2>${words.about}</h2>
    ${bio.trim() && html`<p class="lines" dir="auto">${bio.trim()}</p>`}
    ${
      skills.length > 0 &&
      html`<ul class="skills" aria-label="${words.skills}">
        ${skills.map((skill) => html`<li>${skill}</li>`)}
      </ul>`
    }
  </section>`;
}
