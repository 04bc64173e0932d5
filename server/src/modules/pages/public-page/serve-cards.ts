import { QR_OPTIONS, qrOutline } from '@tradesman/contract/look/qr-code';
import { COLORS } from '@tradesman/contract/look/tokens';
import { LONGEST_TITLE } from '@tradesman/contract/rules/profile';
import { dotted } from '@tradesman/contract/text/formats';
import { encode } from 'uqr';
import { css, html } from '../../../html/html';
import { readIntroduction } from './read-page';
import { slugHandler } from './slug-handler';

const CARDS_ON_A_SHEET = 8;
const { card: paper, text: ink, muted, primary, outline } = COLORS.light;

const STYLE = css`
  .sheet {
    display: grid;
    grid-template-columns: minmax(0, 85mm);
    justify-content: center;
  }
  article {
    display: grid;
    grid-template: 1fr auto / 1fr 32mm;
    align-items: center;
    height: 55mm;
    padding: 3mm 2mm 4mm 5mm;
    overflow: hidden;
    border: 0.2mm dashed ${outline};
    background: ${paper};
    color: ${muted};
    font-size: 8pt;
    line-height: 1.25;
  }
  article b {
    display: block;
    color: ${ink};
    font-size: 13pt;
    font-weight: 700;
    line-height: 1.15;
  }
  article b.long {
    font-size: 8pt;
  }
  .scan {
    margin-top: 2mm;
    color: ${primary};
    font-weight: 600;
  }
  .address {
    grid-column: span 2;
    color: ${ink};
  }
  @media screen {
    article + article {
      display: none;
    }
  }
  @page {
    margin: 12mm;
  }
  @media print {
    body {
      background: none;
    }
    main {
      max-width: none;
      padding: 0;
    }
    main > :not(.sheet) {
      display: none;
    }
    .sheet {
      grid-template-columns: 85mm 85mm;
    }
  }
`;

export const serveCards = slugHandler(async (call, { id }, { words: { cards }, formats }) => {
  const { displayName, trades, town, pageUrl } = await readIntroduction(call, id);
  const { viewBox, path } = qrOutline(encode(pageUrl, QR_OPTIONS).data);
  const card = html`<article>
    <div>
      <b class="${displayName.length > LONGEST_TITLE && 'long'}">${displayName}</b>
      <p>${dotted(formats.trades(trades), town?.city)}</p>
      <p class="scan">${cards.scan}</p>
    </div>
    <svg viewBox="${viewBox}" aria-hidden="true"><path d="${path}" /></svg>
    <p class="address">${pageUrl.replace(/^https:\/\//, '')}</p>
  </article>`;
  return {
    title: dotted(cards.title, displayName),
    style: STYLE,
    script: "document.querySelector('button').onclick = () => print()",
    body: html`<main>
      <h1>${cards.title}</h1>
      <div class="sheet">${Array.from({ length: CARDS_ON_A_SHEET }, () => card)}</div>
      <p>${cards.hint}</p>
      <button>${cards.print}</button>
    </main>`,
  };
});
