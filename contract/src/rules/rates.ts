import type { FieldFaults } from '../text/field-faults';
import type { Translated } from '../text/language';
import { isCurrency, isExact, NOT_A_CURRENCY, tooManyDecimals } from './money';

/** A fee for coming, and then a price for each hour of work. Both include any tax. */
export interface Rates {
  calloutFee: number;
  hourlyRate: number;
  currency: string;
}

/** On a profile, either can be left unsaid. */
export type StatedRates = { [Field in keyof Rates]: Rates[Field] | null };

const NEEDS_A_CURRENCY: Translated = {
  en: 'Say which currency your rates are in.',
  fr: 'Indiquez la devise de vos tarifs.',
};

export function rateFaults({ calloutFee, hourlyRate, currency }: StatedRates): FieldFaults {
  if (currency === null) return (calloutFee ?? hourlyRate) === null ? {} : { currency: NEEDS_A_CURRENCY };
  if (!isCurrency(currency)) return { currency: NOT_A_CURRENCY };
  const faultOf = (amount: number | null): Translated | undefined =>
    isExact(amount ?? 0, currency) ? undefined : tooManyDecimals(currency);
  return { calloutFee: faultOf(calloutFee), hourlyRate: faultOf(hourlyRate) };
}
