import { qrOutline } from '@tradesman/contract/look/qr-code';
import type { Paper } from '../paper';
import { PAPER_WORDING } from '../wording';
import { compact, GAP, MARGIN, STYLES, type Column, type Paragraph, type Sheet } from './sheet';

// 40 mm, with the clear border that is part of the code.
const CODE_SIZE = 114;
const LABEL_WIDTH = 98;

export function drawPayment(sheet: Sheet, { payment, formats }: Paper): void {
  if (!payment) return;
  const { request, alreadyPaid, details, note, link, code } = payment;
  const words = PAPER_WORDING[formats.language];
  const codeStart = sheet.width - GAP / 2 - CODE_SIZE;
  const width = (code ? codeStart : sheet.width - GAP) - GAP;
  const across = (...paragraphs: Paragraph[]): Column[] => [{ x: GAP, width, paragraphs }];

  const rows = [
    across(
      [words.payment, STYLES.label],
      [request, { ...STYLES.strong, size: 11 }, 3],
      [alreadyPaid, STYLES.muted],
    ),
    ...details.map(([label, value], index): Column[] => {
      const spaceAbove = index === 0 ? 7 : 2;
      return [
        { x: GAP, width: LABEL_WIDTH, paragraphs: [[label, STYLES.muted, spaceAbove]] },
        { x: GAP + LABEL_WIDTH, width: width - LABEL_WIDTH, paragraphs: [[value, STYLES.body, spaceAbove]] },
      ];
    }),
    across(
      [compact(note), STYLES.body, 7],
      [link && link.label, { ...STYLES.strong, color: 'primary', link: link?.url }, 7],
      [link && link.url, { ...STYLES.small, link: link?.url }],
    ),
  ];
  const caption: Paragraph = [code && words.scan, { ...STYLES.small, size: 7 }, CODE_SIZE - GAP / 2];

  sheet.y += GAP;
  const top = sheet.card(rows, {
    aside: { x: codeStart, width: CODE_SIZE, align: 'center', paragraphs: [caption] },
  });
  if (code) drawCode(sheet, code, MARGIN + codeStart, top - GAP / 2);
}

function drawCode({ pdf }: Sheet, code: boolean[][], x: number, y: number): void {
  const squareSize = CODE_SIZE / code.length;
  pdf.save().translate(x, y).scale(squareSize);
  pdf.fillColor('black').path(qrOutline(code).path).fill().restore();
}
