import type { jobLinksApi } from '@tradesman/contract/api/job-links';
import { FORMER_NAME } from '@tradesman/contract/text/account-names';
import { renderDeadLink } from '../../../html/dead-link';
import { renderPage, type Page } from '../../../html/render-page';
import { visitorFormats } from '../../../html/visitor-formats';
import type { Call } from '../../../http/route';
import { openLink, type OpenLink } from '../../jobs/links/open-link';
import { JOB_PAGE_STYLE } from './style';
import { WORDING, type Voice } from './wording';

type LinkCall = Omit<Call<typeof jobLinksApi.page>, 'query'>;

/** One opening of a link. */
export interface View extends OpenLink, Voice {
  /** The tradesperson's. */
  name: string;
  now: Date;
}

/** Serves a page behind a link that still works, or leads on to another. */
export function linkHandler<C extends LinkCall>(
  write: (call: C, view: View) => Promise<Page | { seeOther: string }>,
): (call: C) => Promise<string> {
  return async (call) => {
    const { db, params, request, reply, language, now } = call;
    const words = WORDING[language];
    const link = await openLink(db, params.token, now);
    if (!link) return renderDeadLink(reply, language, words.ended);

    const { deleted, displayName } = link.job.tradesperson;
    const name = deleted ? FORMER_NAME.tradesperson[language] : displayName;
    const page = await write(call, { ...link, name, now, words, formats: visitorFormats(request, language) });
    if ('body' in page) return renderPage(reply, language, { ...page, style: JOB_PAGE_STYLE });
    reply.status(303).headers({ location: page.seeOther, 'referrer-policy': 'no-referrer' });
    return '';
  };
}
