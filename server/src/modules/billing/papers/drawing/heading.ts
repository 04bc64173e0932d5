import { chargesTax, type Paper } from '../paper';
import { PAPER_WORDING } from '../wording';
import { compact, GAP, STYLES, type Column, type Paragraph, type Sheet } from './sheet';

const DATE_WIDTH = 92;

/** Who it is from, what it is, who it is for, and its dates and title. */
export function drawHeading(sheet: Sheet, paper: Paper): void {
  drawLetterhead(sheet, paper);
  sheet.y += 1.5 * GAP;
  drawClientAndDates(sheet, paper);
  sheet.y += 1.5 * GAP;
  const terms = paper.terms.map((sentence): Paragraph => [sentence, STYLES.muted, 2]);
  sheet.row([{ x: 0, width: sheet.width, paragraphs: [[paper.title, STYLES.heading], ...terms] }]);
}

function drawLetterhead(sheet: Sheet, paper: Paper): void {
  const { kind, number, seller, formats } = paper;
  const words = PAPER_WORDING[formats.language];
  const half = sheet.width / 2;
  const from: Paragraph[] = [
    [seller.legalName, { ...STYLES.heading, size: 15 }, 9.5],
    [compact(seller.address), STYLES.muted, 3],
    [seller.taxId && `${chargesTax(paper) ? words.taxId : words.businessId} ${seller.taxId}`, STYLES.muted],
  ];
  const what: Paragraph[] = [
    [kind, STYLES.title],
    [number, STYLES.strong],
  ];
  sheet.row([
    { x: 0, width: half, paragraphs: from },
    { x: half, width: half, align: 'right', paragraphs: what },
  ]);
}

function drawClientAndDates(sheet: Sheet, { client, dates, formats }: Paper): void {
  const datesStart = sheet.width - GAP - dates.length * DATE_WIDTH;
  const to: Paragraph[] = [
    [PAPER_WORDING[formats.language].client, STYLES.label],
    [client.name, STYLES.strong, 3],
    [compact(client.address), STYLES.body, 1],
  ];
  const when = dates.map(({ label, date }, index): Column => ({
    x: datesStart + index * DATE_WIDTH,
    width: DATE_WIDTH,
    align: 'right',
    paragraphs: [
      [label, STYLES.label],
      [formats.dateWithYear(date), STYLES.strong, 3],
    ],
  }));
  sheet.card([[{ x: GAP, width: datesStart - GAP, paragraphs: to }, ...when]], { tint: 'primary' });
}
