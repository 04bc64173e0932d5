import { initials, toneOf } from '@tradesman/contract/look/avatar';
import { html, type Html } from './html';

/** Hidden from screen readers, as the name always stands beside it. */
export function avatar(name: string, photoUrl: string | null): Html {
  return photoUrl
    ? html`<img class="avatar tone-muted" src="${photoUrl}?size=thumbnail" alt="" />`
    : html`<div class="avatar tone-${toneOf(name)}" aria-hidden="true">${initials(name)}</div>`;
}
