import type { Trade } from '@tradesman/contract/rules/trades';
import { dotted } from '@tradesman/contract/text/formats';
import { html, linkedData, type Html } from '../../../html/html';
import { APP_ICON } from './app-paths';
import { tagline } from './introduction';
import type { Introduced, PageFacts } from './read-page';
import { SITE_NAME, type Voice } from './wording';

const SCHEMA_TYPES: Partial<Record<Trade, string>> = {
  plumber: 'Plumber',
  electrician: 'Electrician',
  painter: 'HousePainter',
  locksmith: 'Locksmith',
};

/** What messaging apps and search engines read. It names no free time, since they keep it for days. */
export function preview({ tradesperson, pastWork }: PageFacts, voice: Voice): Html {
  const { words, formats } = voice;
  const { displayName, pageUrl, photoUrl, ratingAvg, ratingCount, bookable } = tradesperson;
  const photo = photoUrl ?? pastWork[0];
  const image = new URL(photo ?? APP_ICON, pageUrl).href;
  const description = dotted(
    tagline(tradesperson, voice),
    ratingAvg !== null && `★ ${formats.rating(ratingAvg)} (${ratingCount})`,
    bookable ? words.invitation : words.notBookable,
  );
  const openGraph = {
    type: 'website',
    site_name: SITE_NAME,
    url: pageUrl,
    title: displayName,
    description,
    image,
  };
  return html`<link rel="canonical" href="${pageUrl}" />
    <meta name="description" content="${description}" />
    ${Object.entries(openGraph).map(([name, value]) => html`<meta property="og:${name}" content="${value}" />`)}
    <meta name="twitter:card" content="summary" />
    ${linkedData(business(tradesperson, photo && image))}`;
}

/** In schema.org's words. It gives the town and no position, since a base is often a home. */
function business(tradesperson: Introduced, image: string | undefined): object {
  const { displayName, pageUrl, trades, town, ratingAvg, ratingCount } = tradesperson;
  return {
    '@context': 'https://schema.org',
    '@type': trades.map((trade) => SCHEMA_TYPES[trade]).find(Boolean) ?? 'HomeAndConstructionBusiness',
    name: displayName,
    url: pageUrl,
    image,
    address: town && {
      '@type': 'PostalAddress',
      addressLocality: town.city,
      addressCountry: town.countryCode,
    },
    ...(ratingAvg !== null && {
      aggregateRating: {
        '@type': 'AggregateRating',
        ratingValue: Math.round(ratingAvg * 10) / 10,
        reviewCount: ratingCount,
      },
    }),
  };
}
