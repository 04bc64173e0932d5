import Big from 'big.js';
import { decimalsOf } from './money';

export interface Line {
  description: string;
  quantity: number;
  /** Negative for a discount. */
  unitPrice: number;
  /** A percentage. */
  taxRate: number;
}

export interface PricedLines {
  currency: string;
  pricesIncludeTax: boolean;
  lines: Line[];
}

export interface Totals {
  net: number;
  tax: number;
  total: number;
  /** Lowest rate first. */
  taxes: { rate: number; net: number; tax: number }[];
}

export function amountOf(line: Line, currency: string): number {
  return round(Big(line.quantity).times(line.unitPrice), currency).toNumber();
}

/** As in EN 16931, tax is worked out once for each rate, on the sum of its lines. */
export function totalsOf({ currency, pricesIncludeTax, lines }: PricedLines): Totals {
  const rates = [...new Set(lines.map(({ taxRate }) => taxRate))].sort((a, b) => a - b);
  const taxes = rates.map((rate) => {
    const sum = sumOf(
      lines.filter(({ taxRate }) => taxRate === rate).map((line) => amountOf(line, currency)),
    );
    const share = Big(sum)
      .times(rate)
      .div(pricesIncludeTax ? Big(rate).plus(100) : 100);
    const tax = round(share, currency).toNumber();
    return { rate, tax, net: pricesIncludeTax ? sumOf([sum, -tax]) : sum };
  });
  const [net, tax] = [sumOf(taxes.map((each) => each.net)), sumOf(taxes.map((each) => each.tax))];
  return { net, tax, total: sumOf([net, tax]), taxes };
}

export function sumOf(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum.plus(amount), Big(0)).toNumber();
}

/** Half away from zero, which is what big.js calls half up. */
export function round(amount: Big, currency: string): Big {
  return amount.round(decimalsOf(currency), Big.roundHalfUp);
}
