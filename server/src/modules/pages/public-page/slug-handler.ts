import { renderDeadLink } from '../../../html/dead-link';
import { renderPage, type Page } from '../../../html/render-page';
import { visitorFormats } from '../../../html/visitor-formats';
import { slugOf } from '../../people/tradespeople/page-address';
import { APP_HOME } from './app-paths';
import { findOwner, type Owner } from './find-owner';
import type { PageCall } from './read-page';
import { WORDING, type Voice } from './wording';

/** Serves a page about whoever the slug names. A slug with an earlier name leads on to the present one. */
export function slugHandler(
  write: (call: PageCall, owner: Owner, voice: Voice) => Promise<Page>,
): (call: PageCall) => Promise<string> {
  return async (call) => {
    const { db, params, request, reply } = call;
    const owner = await findOwner(db, params.slug);
    if (!owner) return renderGone(call);
    if (params.slug !== slugOf(owner)) {
      reply.status(301).header('location', request.routeOptions.url?.replace(':slug', slugOf(owner)));
      return '';
    }

    // Most programs that fetch a link's preview name no language. Its readers will likely share the owner's.
    const language = /[a-z]/i.test(request.headers['accept-language'] ?? '') ? call.language : owner.language;
    const voice = { words: WORDING[language], formats: visitorFormats(request, language) };
    return renderPage(reply, language, await write({ ...call, language }, owner, voice));
  };
}

function renderGone({ reply, language }: PageCall): string {
  const { gone, goneDetail, findSomeone } = WORDING[language];
  return renderDeadLink(reply, language, {
    title: gone,
    text: goneDetail,
    link: { label: findSomeone, url: APP_HOME },
  });
}
