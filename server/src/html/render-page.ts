import { hash } from 'node:crypto';
import type { Language } from '@tradesman/contract/text/language';
import type { FastifyReply } from 'fastify';
import { BASE_STYLE } from './base-style';
import { codeElement, html, type Content } from './html';

export interface Page {
  title: string;
  body: Content;
  head?: Content;
  /** Added to the base style. */
  style?: string;
  /** Our own code. The page must be of use without it. */
  script?: string;
  /** Files of ours that the browser should fetch for the next page. */
  prefetch?: string[];
  /** Lets search engines in. */
  indexable?: boolean;
}

/** Sets the reply's headers and gives the document. No page is cached, and none has its address sent as a referrer. */
export function renderPage(reply: FastifyReply, language: Language, page: Page): string {
  const { title, head, body, script, prefetch, indexable } = page;
  const style = BASE_STYLE + (page.style ?? '');
  reply.headers({
    'cache-control': 'no-store',
    'content-security-policy': policy(style, page),
    'referrer-policy': 'no-referrer',
    vary: 'accept-language',
    ...(!indexable && { 'x-robots-tag': 'noindex' }),
  });
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        ${!indexable && html`<meta name="robots" content="noindex" />`}
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${head} ${prefetch?.map((path) => html`<link rel="prefetch" href="${path}" />`)}
        ${codeElement('style', style)}
      </head>
      <body>
        ${body} ${script && codeElement('script', script)}
      </body>
    </html>`.toString();
}

function policy(style: string, { script, prefetch }: Page): string {
  const only = (code: string): string => `'sha256-${hash('sha256', code, 'base64')}'`;
  return [
    // Firefox judges a prefetch by the default alone.
    `default-src ${prefetch?.length ? "'self'" : "'none'"}`,
    `style-src ${only(style)}`,
    `script-src ${script ? only(script) : "'none'"}`,
    "img-src 'self' data:",
    "object-src 'none'",
    "frame-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}
