import { TRADES, type Trade } from '@tradesman/contract/rules/trades';

/** Trades as the bits of one integer, which a scan tests several times faster than an array. */
export function tradeBits(trades: readonly Trade[]): number {
  return trades.reduce((bits, trade) => bits | (1 << TRADES.indexOf(trade)), 0);
}
