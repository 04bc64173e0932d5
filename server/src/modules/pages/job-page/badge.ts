import type { Tone } from '@tradesman/contract/look/tokens';
import { html, type Html } from '../../../html/html';
import { icon } from '../../../html/icon';

const ICONS = {
  primary: 'checked',
  good: 'checked',
  waiting: 'clock',
  indigo: 'arrow',
  danger: 'crossed',
  muted: 'crossed',
} as const;

export function badge(tone: Tone, label: string): Html {
  return html`<span class="badge tone-${tone}">${icon(ICONS[tone])}${label}</span>`;
}
