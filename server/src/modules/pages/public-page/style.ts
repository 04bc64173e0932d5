import { RADIUS, SIZE, space } from '@tradesman/contract/look/tokens';
import { font } from '../../../html/base-style';
import { css } from '../../../html/html';

export const PROFILE_STYLE = css`
  html {
    scroll-padding-bottom: ${space(24)}px;
  }
  body {
    display: grid;
    grid-template-rows: 1fr auto;
    min-height: 100dvh;
  }
  main {
    width: 100%;
    margin-top: 0;
  }
  .star {
    color: var(--star);
    -webkit-text-stroke: 0.5px var(--starEdge);
  }
  .star span {
    color: var(--strongOutline);
    -webkit-text-stroke: 0;
  }
  .reply {
    background: var(--page);
  }
  .thirds {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: ${space(2)}px;
  }
  .times {
    grid-template-columns: repeat(auto-fill, minmax(max(5rem, 30%), 1fr));
  }
  .times a {
    display: grid;
    grid-template-rows: 1fr auto;
    align-items: center;
    padding: ${space(2)}px ${space(1)}px;
    border-radius: ${RADIUS.control}px;
    font: ${font('small')};
    text-align: center;
  }
  .photos img {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    object-fit: cover;
    border-radius: ${RADIUS.control}px;
    background: var(--mutedTint);
  }
  .skills {
    display: flex;
    flex-wrap: wrap;
    gap: ${space(2)}px;
  }
  .skills li {
    padding: ${space(1)}px ${space(3)}px;
    border-radius: ${RADIUS.card}px;
    background: var(--mutedTint);
    color: var(--muted);
    font: ${font('smallStrong')};
  }
  nav {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    column-gap: ${space(4)}px;
  }
  nav a {
    font: ${font('smallStrong')};
  }
  footer {
    position: sticky;
    bottom: 0;
    padding: ${space(3)}px ${space(4)}px;
    border-top: 1px solid var(--line);
    background: var(--card);
  }
  footer a {
    max-width: ${SIZE.column - space(8)}px;
    margin: auto;
  }
`;
