import { taxName } from '@tradesman/contract/text/priced-lines';
import { chargesTax, type Paper } from '../paper';
import { PAPER_WORDING } from '../wording';
import { GAP, STYLES, type Column, type Sheet, type Style } from './sheet';

type Step = [label: string, amount: string];

const TOTAL: Style = { ...STYLES.heading, color: 'primary' };
const NARROWEST = 220;
const STEP_HEIGHT = 17;
const TOTAL_HEIGHT = 50;
const MOST_STEPS_KEPT_TOGETHER = 6;

export function roomForTotals(paper: Paper): number {
  return Math.min(stepsOf(paper).length, MOST_STEPS_KEPT_TOGETHER) * STEP_HEIGHT + TOTAL_HEIGHT;
}

export function drawTotals(sheet: Sheet, paper: Paper): void {
  const { formats, price } = paper;
  const words = PAPER_WORDING[formats.language];
  const steps = stepsOf(paper);
  const total: Step = [
    paper.totalLabel ?? (chargesTax(paper) ? words.totalWithTax : words.total),
    formats.exactMoney(price.total, price.currency),
  ];
  const widthOf = (step: Step, style: Style): number => sheet.widthOf(step.join(' '), style) + GAP;
  const width = Math.max(
    NARROWEST,
    widthOf(total, TOTAL),
    ...steps.map((step) => widthOf(step, STYLES.body)),
  );
  const x = sheet.width - width;
  const toColumns = ([label, amount]: Step, labelStyle: Style, amountStyle: Style): Column[] => [
    { x, width, paragraphs: [[label, labelStyle]] },
    { x, width, align: 'right', paragraphs: [[amount, amountStyle]] },
  ];
  const included = price.pricesIncludeTax && words.pricesInclude(taxName(price.currency, formats.language));

  sheet.y += GAP / 2;
  for (const step of steps) {
    const aside: Column = {
      x: 0,
      width: x,
      paragraphs: [[step === steps[0] && included, STYLES.small, 1.5]],
    };
    sheet.row([aside, ...toColumns(step, STYLES.muted, STYLES.body)], 2);
  }
  if (steps.length > 0) {
    sheet.y += GAP / 3;
    sheet.rule('primary', 1, x);
  }
  sheet.row(toColumns(total, TOTAL, TOTAL), 6);
}

/** From the sum before tax to the total. Without tax there are none. */
function stepsOf(paper: Paper): Step[] {
  if (!chargesTax(paper)) return [];
  const { formats, price } = paper;
  const words = PAPER_WORDING[formats.language];
  const name = taxName(price.currency, formats.language);
  const money = (amount: number): string => formats.exactMoney(amount, price.currency);
  const byRate = price.taxes.map(({ rate, net, tax }): Step => [
    words.taxOn(name, formats.taxRate(rate), money(net)),
    money(tax),
  ]);
  const allTax: Step[] = byRate.length > 1 ? [[words.allTax(name), money(price.tax)]] : [];
  return [[words.net(name), money(price.net)], ...byRate, ...allTax];
}
