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
  const { control, getValues } = useFormContext<TypedLines>();
  const [line, currency] = useWatch({ control, name: [`lines.${index}`, 'currency', 'chargesTax', 'taxRate'] });
  // A line that has just been removed is drawn once more.
  const { priced } = readLines({ ...getValues(), currency, lines: line ? [line] : [] }, language);
  return { description: line?.description, priced };
}
