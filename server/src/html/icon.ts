import { html, type Html } from './html';

const CIRCLE = 'M2 12a10 10 0 0 0 20 0 10 10 0 0 0-20 0';

const OUTLINES = {
  checked: `${CIRCLE}m6 0 3 3 5-6`,
  clock: `${CIRCLE}m10-5v5l3 3`,
  crossed: `${CIRCLE}m7-3 6 6m0-6-6 6`,
  arrow: 'M3 11 21 3l-8 18-2-8z',
  calendar: 'M8 2v4m8-4v4M3 10h18M6 4h12q3 0 3 3v12q0 3-3 3H6q-3 0-3-3V7q0-3 3-3',
  document: 'M14 2H7Q4 2 4 5v14q0 3 3 3h10q3 0 3-3V8zM8 12h8m-8 5h8',
};

export function icon(name: keyof typeof OUTLINES): Html {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${OUTLINES[name]}" /></svg>`;
}
