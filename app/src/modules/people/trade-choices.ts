import { TRADES, type Trade } from '@tradesman/contract/rules/trades';
import type { Formats } from '../../text/formats';
import type { Choice } from '../../ui/choice';

export function tradeChoices(formats: Formats, trades: readonly Trade[] = TRADES): Choice<Trade>[] {
  return trades.map((value) => ({ value, label: formats.trades([value]) }));
}
