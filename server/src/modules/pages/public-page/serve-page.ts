import { LONGEST_TITLE } from '@tradesman/contract/rules/profile';
import { dotted } from '@tradesman/contract/text/formats';
import type { Settings } from '../../../context';
import { html, type Html } from '../../../html/html';
import { appFilesToPrefetch } from '../../../http/web-app';
import { APP_HOME, calendarInApp, profileInApp } from './app-paths';
import { latestReviews, pastWork } from './earlier-jobs';
import { about, heading, record } from './introduction';
import { freeTimes, prices, urgentCalls, workingHours } from './offer';
import { preview } from './preview';
import { readPage, type PageFacts } from './read-page';
import { slugHandler } from './slug-handler';
import { PROFILE_STYLE } from './style';
import { SITE_NAME, type Voice } from './wording';

export const servePage = slugHandler(async (call, { id, indexable }, voice) => {
  const facts = await readPage(call, id);
  const { tradesperson } = facts;
  const { displayName, trades, town, bookable } = tradesperson;
  const sections = [
    heading(tradesperson, voice),
    record(tradesperson, voice),
    freeTimes(facts, call.now, voice),
    urgentCalls(tradesperson, call.now, voice),
    prices(tradesperson, voice),
    about(tradesperson, voice),
    pastWork(facts.pastWork, voice),
    latestReviews(facts, voice),
    bookable && workingHours(tradesperson, voice),
    siteLinks(id, call.settings, voice),
  ];
  return {
    title: dotted(displayName, voice.formats.trades(trades), town?.city),
    indexable,
    head: preview(facts, voice),
    prefetch: appFilesToPrefetch(call.request, call.language),
    style: PROFILE_STYLE,
    body: html`<main>${sections}</main>
      <footer>${mainAction(facts, voice)}</footer>`,
  };
});

function mainAction({ tradesperson: { id, displayName }, free }: PageFacts, { words }: Voice): Html {
  if (!free?.slots.length) return html`<a class="button" href="${APP_HOME}">${words.findSomeone}</a>`;
  const label = displayName.length > LONGEST_TITLE ? words.bookShort : words.book(displayName);
  return html`<a class="button" href="${calendarInApp(id)}">${label}</a>`;
}

function siteLinks(tradespersonId: string, { termsUrl, privacyUrl }: Settings, { words }: Voice): Html {
  const links = [
    [words.openInApp, profileInApp(tradespersonId)],
    [words.terms, termsUrl],
    [words.privacy, privacyUrl],
  ];
  return html`<nav class="small">
    ${SITE_NAME} ${links.map(([label, url]) => url && html`<a class="link" href="${url}">${label}</a>`)}
  </nav>`;
}
