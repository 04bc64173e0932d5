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
