import { setImmediate as letOthersRun } from 'node:timers/promises';
import { capitalised } from '@tradesman/contract/text/formats';
import { taxName } from '@tradesman/contract/text/priced-lines';
import { chargesTax, type Paper } from '../paper';
import { PAPER_WORDING } from '../wording';
import { STYLES, type Column, type Sheet, type Style } from './sheet';

interface Cells {
  description: string;
  figures: string[];
}

const PADDING = 6;
const BETWEEN_FIGURES = 20;
const NARROWEST_DESCRIPTION = 190;

/** The table, with its heading on each page. The last line leaves `roomAfter`, so the totals never stand alone. */
export async function drawLines(sheet: Sheet, paper: Paper, roomAfter: number): Promise<void> {
  const { heading, lines } = cellsOf(paper);
  const toColumns = fitColumns(sheet, heading, lines);

  for (const line of lines) {
    const columns = toColumns(line, STYLES.body);
    const height = sheet.heightOf(columns) + 2 * PADDING;
    const turnedPage = sheet.makeRoom(height + (line === lines.at(-1) && line !== lines[0] ? roomAfter : 0));
    if (turnedPage || line === lines[0]) {
      const labels = toColumns(heading, STYLES.label);
      sheet.makeRoom(sheet.heightOf(labels) + 2 * PADDING + height);
      sheet.row(labels, PADDING);
      sheet.rule('primary', 1);
    }
    sheet.row(columns, PADDING);
    sheet.rule('line', 0.75);
    await letOthersRun();
  }
}

function cellsOf(paper: Paper): { heading: Cells; lines: Cells[] } {
  const { formats, price } = paper;
  const words = PAPER_WORDING[formats.language];
  const money = (amount: number): string => formats.exactMoney(amount, price.currency);
  const ifTaxed = (cell: string): string[] => (chargesTax(paper) ? [cell] : []);
  const tax = capitalised(taxName(price.currency, formats.language));
  return {
    heading: {
      description: words.description,
      figures: [words.quantity, words.unitPrice, ...ifTaxed(tax), words.amount],
    },
    lines: price.lines.map(({ description, quantity, unitPrice, taxRate, amount }) => ({
      description,
      figures: [
        formats.quantity(quantity),
        money(unitPrice),
        ...ifTaxed(formats.taxRate(taxRate)),
        money(amount),
      ],
    })),
  };
}

/** Each column of figures is as wide as its widest. Huge ones are set smaller, and never broken. */
function fitColumns(sheet: Sheet, heading: Cells, lines: Cells[]): (cells: Cells, style: Style) => Column[] {
  const widths = heading.figures.map(
    (label, index) =>
      BETWEEN_FIGURES +
      Math.max(
        sheet.widthOf(label, STYLES.label),
        ...lines.map(({ figures }) => sheet.widthOf(figures[index] ?? '', STYLES.body)),
      ),
  );
  const widthFrom = (index: number): number => widths.slice(index).reduce((sum, width) => sum + width, 0);
  const scale = Math.min(1, (sheet.width - NARROWEST_DESCRIPTION) / widthFrom(0));
  const startOf = (index: number): number => sheet.width - scale * widthFrom(index);

  return ({ description, figures }, style) => [
    { x: 0, width: startOf(0), paragraphs: [[description, style]] },
    ...figures.map((figure, index): Column => ({
      x: startOf(index),
      width: startOf(index + 1) - startOf(index),
      align: 'right',
      paragraphs: [[figure, { ...style, size: style.size * scale }, style.size * (1 - scale)]],
    })),
  ];
}
