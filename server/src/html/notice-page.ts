import { html } from './html';
import type { Page } from './render-page';

export interface Notice {
  title: string;
  text?: string;
  /** Posts to the page's own address. */
  button?: string;
  link?: { label: string; url: string };
}

/** A page that says one thing. */
export function noticePage({ title, text, button, link }: Notice): Page {
  const body = html`<main>
    <h1>${title}</h1>
    ${text && html`<p>${text}</p>`} ${button && html`<form method="post"><button>${button}</button></form>`}
    ${link && html`<a class="link" href="${link.url}">${link.label}</a>`}
  </main>`;
  return { title, body };
}
