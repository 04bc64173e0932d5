import { COLORS, RADIUS, SIZE, space, TONES, TYPE, type Colors } from '@tradesman/contract/look/tokens';
import { css } from './html';

/** One of the app's text styles, as the value of `font`. It is in rem, so it follows the browser's text size. */
export function font(variant: keyof typeof TYPE): string {
  const { fontWeight, fontSize, lineHeight } = TYPE[variant];
  return `${fontWeight} ${fontSize / 16}rem/${lineHeight / 16}rem var(--font)`;
}

function variables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');
}

/** The app's look, for every page. Each colour token is a variable: `var(--primaryTint)`. */
export const BASE_STYLE = css`
  :root {
    --font: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
    color-scheme: light dark;
    ${variables(COLORS.light)};
  }
  @media screen and (prefers-color-scheme: dark) {
    :root {
      ${variables(COLORS.dark)};
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    min-width: 0;
  }
  body {
    background: var(--page);
    color: var(--text);
    font: ${font('body')};
    overflow-wrap: anywhere;
  }
  main {
    display: grid;
    gap: ${space(4)}px;
    max-width: ${SIZE.column}px;
    margin: auto;
    padding: ${space(6)}px ${space(4)}px;
  }
  section,
  .stack {
    display: grid;
    gap: ${space(2)}px;
  }
  h1 {
    font: ${font('title')};
    letter-spacing: ${TYPE.title.letterSpacing}px;
  }
  h2,
  .heading {
    font: ${font('heading')};
  }
  b,
  a,
  button {
    font: ${font('strong')};
  }
  ul {
    list-style: none;
  }
  a {
    color: var(--primary);
    text-decoration: none;
  }
  a:active,
  button:active {
    opacity: 0.6;
  }
  .small {
    font: ${font('small')};
    color: var(--muted);
  }
  .lines {
    white-space: pre-line;
  }
  .row {
    display: flex;
    align-items: center;
    gap: ${space(3)}px;
  }
  .grow {
    flex: 1 1 5rem;
  }
  header.row,
  .row:has(> .grow) {
    flex-wrap: wrap;
    row-gap: ${space(1)}px;
  }
  header.row > :last-child {
    flex: 1 1 10rem;
  }
  .card {
    padding: ${space(4)}px;
    border: 1px solid var(--line);
    border-radius: ${RADIUS.card}px;
    background: var(--card);
  }
  .whole {
    flex: none;
  }
  .notice {
    padding: ${space(3)}px;
    border-radius: ${RADIUS.control}px;
  }
  .divided {
    padding-block: 0;
  }
  .divided > * {
    padding-block: ${space(3)}px;
    color: inherit;
  }
  .divided > * + * {
    border-top: 1px solid var(--line);
  }
  .link {
    display: flex;
    align-items: center;
    width: fit-content;
    min-height: ${SIZE.touch}px;
  }
  button,
  .button {
    display: grid;
    place-items: center;
    width: 100%;
    min-height: ${SIZE.control}px;
    padding: ${space(2)}px ${space(4)}px;
    border: 0;
    border-radius: ${RADIUS.control}px;
    background: var(--primary);
    color: var(--onPrimary);
    text-align: center;
    cursor: pointer;
  }
  .icon {
    flex: none;
    width: 1.25rem;
    height: 1.25rem;
    fill: none;
    stroke: var(--primary);
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .avatar {
    display: grid;
    place-items: center;
    flex: none;
    width: ${space(18)}px;
    height: ${space(18)}px;
    border-radius: 50%;
    font-size: ${TYPE.title.fontSize}px;
    font-weight: ${TYPE.title.fontWeight};
  }
  ${TONES.map((tone) => `.tone-${tone}{color:var(--${tone});background:var(--${tone}Tint)}`).join('')}
`;
