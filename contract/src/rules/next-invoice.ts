import Big from 'big.js';
import type { Booking } from '../api/bookings';
import type { Job, Quote } from '../api/jobs';
import { MAX_LINES } from '../api/priced-lines';
import type { Language, Translated } from '../text/language';
import { minutesBetween } from './durations';
import { stands } from './invoices';
import { round, sumOf, totalsOf, type Line, type PricedLines, type Totals } from './totals';

const HOURS: Translated = { en: 'Hours of work', fr: 'Heures de travail' };
const ROUNDING: Translated = { en: 'Rounding', fr: 'Arrondi' };
const DEPOSIT: Translated = { en: 'Deposit:', fr: 'Acompte\u00A0:' };
const INVOICED: Translated = { en: 'Already invoiced:', fr: 'Déjà facturé\u00A0:' };

// Beyond this, Complete was more likely tapped late.
const LONGEST_TIMED_HOURS = 12;

/** How the tradesperson usually invoices. The rate is for prices that were agreed without lines. */
export interface Habits {
  taxRate: number;
  language: Language;
}

/** What was agreed, less what has been invoiced, rate by rate. Undefined when there is nothing to start from. */
export function nextInvoice(job: Job, habits: Habits): PricedLines | undefined {
  const standing = job.invoices.filter(stands);
  const hasPrice = (job.agreedPrice ?? job.priceFrom) !== null;
  const currency = hasPrice ? job.currency : standing.at(-1)?.currency;
  if (!currency) return undefined;

  const parts = partsOf({ ...job, currency }, habits);
  const invoiced = standing.filter((invoice) => invoice.currency === currency);
  const rest = sumOf([...parts.map((part) => totalsOf(part).total), ...invoiced.map(({ total }) => -total)]);
  const isSettled = invoiced.some(({ deposit }) => !deposit) && (rest <= 0 || !isFixedPrice(job, parts));
  if (isSettled) return undefined;

  const pricesIncludeTax = parts[0]?.pricesIncludeTax ?? true;
  const restate = (totals: Pick<Totals, 'taxes'>, description: string): Line[] =>
    lineForEachRate(totals, description, pricesIncludeTax);
  const work = parts.flatMap((part) =>
    part.pricesIncludeTax === pricesIncludeTax
      ? part.lines
      : part.lines.flatMap((line) => restate(totalsOf({ ...part, lines: [line] }), line.description)),
  );
  const deductions = invoiced
    .flatMap((invoice) => restate(invoice, `${INVOICED[habits.language]} ${invoice.number}`))
    .filter(({ unitPrice }) => unitPrice !== 0)
    .map((line) => ({ ...line, unitPrice: -line.unitPrice }));

  const priced = { currency, pricesIncludeTax, lines: [...work, ...deductions] };
  if (priced.lines.length >= MAX_LINES) priced.lines = restate(totalsOf(priced), job.title);

  // Tax is rounded once on each paper, so several papers can miss the agreed total by a cent.
  const missed = sumOf([rest, -totalsOf(priced).total]);
  if (missed !== 0)
    priced.lines.push({ description: ROUNDING[habits.language], quantity: 1, unitPrice: missed, taxRate: 0 });
  return priced;
}

/** Exactly that amount, shared among the tax rates as the agreed total is. That total must not be zero. */
export function depositOf(job: Job, amount: number, habits: Habits): PricedLines {
  const { currency } = job;
  const description = `${DEPOSIT[habits.language]} ${job.title}`;
  const priced = { currency, pricesIncludeTax: true };
  const whole = totalsOf({
    ...priced,
    lines: agreedParts(job, habits).flatMap((part) => lineForEachRate(totalsOf(part), description, true)),
  });

  let left = amount;
  const lines = lineForEachRate(whole, description, true)
    .filter(({ unitPrice }) => unitPrice !== 0)
    .map((line, index, { length }) => {
      const share = round(Big(amount).times(line.unitPrice).div(whole.total), currency).toNumber();
      const unitPrice = index === length - 1 ? left : share;
      left = sumOf([left, -unitPrice]);
      return { ...line, unitPrice };
    });
  return { ...priced, lines };
}

export function percentOf(amount: number, percent: number, currency: string): number {
  return round(Big(amount).times(percent).div(100), currency).toNumber();
}

/** What was agreed, and an urgent call's hours unless a price has replaced its call-out fee. */
function partsOf(job: Job, habits: Habits): PricedLines[] {
  const parts = agreedParts(job, habits);
  const { calloutFee, hourlyRate } = job.urgentRates ?? {};
  const quantity = sumOf(job.bookings.map(hoursOf));
  if (!parts[0] || totalsOf(parts[0]).total !== calloutFee || !hourlyRate || !quantity) return parts;
  const hours = { description: HOURS[habits.language], quantity, unitPrice: hourlyRate };
  return [...parts, withTaxIncluded(hours, job, habits)];
}

/** A "from" price and a count of hours are only estimates, so an invoice for less leaves no rest. */
function isFixedPrice({ agreedPrice }: Job, parts: PricedLines[]): boolean {
  return sumOf(parts.map((part) => totalsOf(part).total)) === agreedPrice;
}

/** The accepted quotes that make up the agreed total, found from the last one back. A bare price is one line. */
function agreedParts(job: Job, habits: Habits): PricedLines[] {
  const latestFirst = job.quotes
    .filter(({ status, proposed }) => status === 'accepted' && !proposed)
    .reverse();

  const quotes: Quote[] = [];
  let unitPrice = job.agreedPrice ?? job.priceFrom ?? 0;
  for (const quote of latestFirst) {
    if (quote.agreedTotal !== unitPrice || quote.currency !== job.currency) continue;
    quotes.unshift(quote);
    if (!quote.adds) return quotes;
    unitPrice = sumOf([unitPrice, -quote.total]);
  }
  return [withTaxIncluded({ description: job.title, quantity: 1, unitPrice }, job, habits), ...quotes];
}

/** A price that a customer was shown is all that they pay. It is taxed as the job's last invoice was, or as usual. */
function withTaxIncluded(
  line: Omit<Line, 'taxRate'>,
  { currency, invoices }: Job,
  habits: Habits,
): PricedLines {
  const taxRate = invoices.findLast(stands)?.taxes.at(-1)?.rate ?? habits.taxRate;
  return { currency, pricesIncludeTax: true, lines: [{ ...line, taxRate }] };
}

function lineForEachRate({ taxes }: Pick<Totals, 'taxes'>, description: string, withTax: boolean): Line[] {
  return taxes.map(({ rate, net, tax }) => ({
    description,
    quantity: 1,
    unitPrice: withTax ? sumOf([net, tax]) : net,
    taxRate: rate,
  }));
}

/** From Start to Complete, to the nearest quarter. A visit that was not timed so counts as it was booked. */
function hoursOf({ status, statusHistory, durationMinutes }: Booking): number {
  if (!['confirmed', 'in_progress', 'completed'].includes(status)) return 0;
  const inQuarters = (minutes: number): number => Math.round(minutes / 15) / 4;
  const [start, end] = ['started', 'completed'].map((step) =>
    statusHistory.findLast(({ kind }) => kind === step),
  );
  const timed = start && end && status === 'completed' ? inQuarters(minutesBetween(start.at, end.at)) : 0;
  return timed > 0 && timed <= LONGEST_TIMED_HOURS ? timed : inQuarters(durationMinutes);
}
