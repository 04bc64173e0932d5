import { RADIUS, space } from '@tradesman/contract/look/tokens';
import { font } from '../../../html/base-style';
import { css } from '../../../html/html';

// A double tap on Accept must not land on the button that confirms it.
const SECOND_TAP_MS = 800;

export const JOB_PAGE_STYLE = css`
  .title {
    font: ${font('title')};
  }
  .wrap {
    flex-wrap: wrap;
    gap: ${space(1)}px ${space(2)}px;
  }
  .between {
    justify-content: space-between;
  }
  .badge {
    display: flex;
    align-items: center;
    gap: ${space(1)}px;
    padding: ${space(1)}px ${space(2.5)}px;
    border-radius: ${RADIUS.card}px;
    font: ${font('smallStrong')};
  }
  .badge .icon {
    width: 1rem;
    height: 1rem;
    stroke: currentColor;
  }
  .secondary {
    border: 1px solid var(--outline);
    background: var(--card);
    color: var(--primary);
  }
  .danger {
    background: var(--danger);
  }
  .pdf {
    gap: ${space(2)}px;
  }
  .to-copy {
    -webkit-user-select: all;
    user-select: all;
  }
  figure {
    justify-items: center;
    text-align: center;
  }
  .code {
    width: ${space(44)}px;
    border-radius: ${space(1)}px;
    background: white;
  }
  form {
    animation: untouchable ${SECOND_TAP_MS}ms;
  }
  @keyframes untouchable {
    from,
    to {
      pointer-events: none;
    }
  }
  footer .link {
    font: ${font('smallStrong')};
  }
`;
