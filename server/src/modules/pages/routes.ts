import { jobLinksApi } from '@tradesman/contract/api/job-links';
import { publicPagesApi } from '@tradesman/contract/api/public-pages';
import { tradespeopleApi } from '@tradesman/contract/api/tradespeople';
import type { Feature } from '../../feature';
import { notFound } from '../../http/api-error';
import { route } from '../../http/route';
import { serveAndroidAppLinks, serveAppleAppLinks } from './app-links';
import { confirmAnswer, takeAnswer } from './job-page/answer-through-link';
import { serveLinkedInvoice, serveLinkedQuote } from './job-page/papers';
import { serveJobPage } from './job-page/serve-job-page';
import { findOwner } from './public-page/find-owner';
import { serveCards } from './public-page/serve-cards';
import { servePage } from './public-page/serve-page';
import { readTradesperson } from './read-tradesperson';
import { serveRobots, serveSitemap } from './search-engines';

/** What others see of a tradesperson or a job, gathered from the modules below. */
export const pages: Feature = {
  routes: [
    route(tradespeopleApi.get, readTradesperson),
    route(publicPagesApi.page, servePage),
    route(publicPagesApi.cards, serveCards),
    route(publicPagesApi.owner, async ({ db, params }) => {
      const owner = await findOwner(db, params.slug);
      if (!owner) throw notFound();
      return { tradespersonId: owner.id };
    }),
    route(jobLinksApi.page, serveJobPage),
    route(jobLinksApi.confirmAnswer, confirmAnswer),
    route(jobLinksApi.answer, takeAnswer),
    route(jobLinksApi.quotePdf, serveLinkedQuote),
    route(jobLinksApi.invoicePdf, serveLinkedInvoice),
    route(publicPagesApi.robots, serveRobots),
    route(publicPagesApi.sitemap, serveSitemap),
    route(publicPagesApi.appleAppLinks, serveAppleAppLinks),
    route(publicPagesApi.androidAppLinks, serveAndroidAppLinks),
  ],
};
