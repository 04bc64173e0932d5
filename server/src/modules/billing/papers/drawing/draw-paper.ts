import { setImmediate as letOthersRun } from 'node:timers/promises';
import { COLORS } from '@tradesman/contract/look/tokens';
import type { Paper } from '../paper';
import { PAPER_WORDING } from '../wording';
import { drawHeading } from './heading';
import { drawLines } from './lines';
import { drawPayment } from './payment';
import { GAP, Sheet, STYLES } from './sheet';
import { drawTotals, roomForTotals } from './totals';

const BAND_HEIGHT = 8;
const LABEL_AND_TWO_LINES = 42;

/** The same paper always gives the same bytes. */
export async function drawPaper(paper: Paper): Promise<Buffer> {
  const { seller, size, formats } = paper;
  const words = PAPER_WORDING[formats.language];
  const name = `${paper.kind} ${paper.number}`;
  const sheet = await Sheet.start({
    size,
    lang: formats.language,
    displayTitle: true,
    info: { Title: name, Creator: 'Tradesman Booking', CreationDate: new Date(paper.createdAt) },
  });

  sheet.pdf.rect(0, 0, sheet.pdf.page.width, BAND_HEIGHT).fill(COLORS.light.primary);
  drawHeading(sheet, paper);
  sheet.y += GAP / 2;
  await drawLines(sheet, paper, roomForTotals(paper));
  drawTotals(sheet, paper);
  drawSection(sheet, words.visits, paper.visits.join('\n'));
  await letOthersRun();
  drawSection(sheet, words.note, paper.note);
  await letOthersRun();
  drawPayment(sheet, paper);
  drawOutcome(sheet, paper);
  if (seller.legalNotes) drawLegalNotes(sheet, seller.legalNotes);

  const across = { x: 0, width: sheet.width };
  return sheet.finish((page, pages) => [
    { ...across, paragraphs: [[name, STYLES.small]] },
    { ...across, align: 'right', paragraphs: [[words.page(page, pages), STYLES.small]] },
  ]);
}

function drawSection(sheet: Sheet, label: string, text: string | null): void {
  if (!text?.trim()) return;
  sheet.y += GAP;
  sheet.makeRoom(LABEL_AND_TWO_LINES);
  sheet.flow(label, STYLES.label);
  sheet.y += 3;
  sheet.flow(text, STYLES.body);
}

function drawOutcome(sheet: Sheet, { outcome }: Paper): void {
  if (!outcome) return;
  const { text, tone } = outcome;
  sheet.y += GAP;
  const style = { ...STYLES.strong, color: tone };
  sheet.card([[{ x: GAP, width: sheet.width - 2 * GAP, paragraphs: [[text, style]] }]], { tint: tone });
}

/** At the foot of the last page. */
function drawLegalNotes(sheet: Sheet, notes: string): void {
  const height = sheet.heightOf([{ x: 0, width: sheet.width, paragraphs: [[notes, STYLES.small, 1]] }]);
  sheet.y = Math.max(sheet.y + GAP, sheet.pdf.page.maxY() - height);
  sheet.flow(notes, STYLES.small);
}
