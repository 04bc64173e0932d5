import type { Language } from '@tradesman/contract/text/language';
import type { FastifyReply } from 'fastify';
import { sha256 } from '../../../http/access';

/** Our own words only: nothing here is escaped. */
export interface Page {
  title: string;
  text: string;
  /** Posts to the page's own address. */
  button?: string;
  link?: { label: string; url: string };
}

const STYLE = `
  main { max-width: 28rem; margin: 4rem auto; padding: 0 1rem; font: 1.0625rem/1.4 system-ui, sans-serif }
  h1 { font-size: 1.625rem; line-height: 1.2 }
  button { padding: 0.75rem 1.5rem; border: 0; border-radius: 12px; background: #0b5d57; color: #fff; font: inherit }
  a { display: inline-block; padding: 0.75rem 0; color: inherit }
`;

const HEADERS = {
  'content-security-policy': `default-src 'none'; frame-ancestors 'none'; style-src 'sha256-${sha256(STYLE).toString('base64')}'`,
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};

export function renderPage(
  reply: FastifyReply,
  language: Language,
  { title, text, button, link }: Page,
): string {
  reply.headers(HEADERS);
  return `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<style>${STYLE}</style>
<main>
<h1>${title}</h1>
<p>${text}</p>
${button ? `<form method="post"><button>${button}</button></form>` : ''}
${link ? `<a href="${link.url}">${link.label}</a>` : ''}
</main>
</html>`;
}
