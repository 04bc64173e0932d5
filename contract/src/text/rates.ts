import type { StatedRates } from '../rules/rates';
import { dotted, type Formats } from './formats';
import type { Translated } from './language';

type Phrase = (amount: string) => string;

const WORDS: Translated<{ fee: Phrase; noFee: string; rate: Phrase }> = {
  en: { fee: (fee) => `${fee} call-out`, noFee: 'No call-out fee', rate: (rate) => `${rate} an hour` },
  fr: {
    fee: (fee) => `Déplacement ${fee}`,
    noFee: 'Déplacement offert',
    rate: (rate) => `${rate} de l’heure`,
  },
};

/** £60 call-out · £50 an hour. It is empty if neither is stated. */
export function sayRates({ calloutFee, hourlyRate, currency }: StatedRates, formats: Formats): string {
  if (!currency) return '';
  const { fee, noFee, rate } = WORDS[formats.language];
  return dotted(
    calloutFee === 0 ? noFee : calloutFee !== null && fee(formats.money(calloutFee, currency)),
    hourlyRate !== null && rate(formats.money(hourlyRate, currency)),
  );
}
