import type { PricedLines } from '@tradesman/contract/rules/totals';
import { useFormContext, useWatch } from 'react-hook-form';
import { useFormats } from '../../../text/formats';
import { readLines, type TypedLines } from './typed-lines';

/** The lines of the form around it, as far as they can be read at this keystroke. */
export function usePricedLines(): PricedLines {
  const { language } = useFormats();
  const { control } = useFormContext<TypedLines>();
  return useWatch({ control, compute: (typed: TypedLines) => readLines(typed, language).priced });
}

/** The same for one of them. It is not among the priced lines while it has a fault. */
export function useTypedLine(index: number): { description?: string; priced: PricedLines } {
  const { language } = useFormats();
  const name = [`lines.${index}`, 'currency', 'chargesTax', 'taxRate', 'pricesIncludeTax'] as const;
  const [line, currency, chargesTax, taxRate, pricesIncludeTax] = useWatch<TypedLines, typeof name>({ name });
  const pricing = { currency, chargesTax, taxRate, pricesIncludeTax, isItemised: true };
  // A line that has just been removed is drawn once more.
  const { priced } = readLines({ ...pricing, lines: line ? [line] : [] }, language);
  return { description: line?.description, priced };
}
