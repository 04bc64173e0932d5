import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import type { BodyCheck } from '../../../http/with-check';

interface TypedPhone {
  phone?: string | null | undefined;
  region?: string | null | undefined;
}

/** Turns a number as people type it into E.164. */
export function readPhoneNumber({ phone, region }: TypedPhone): string | null {
  if (!phone) return null;
  // The device's region is only a guess at the number's country, so the number must really exist there.
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  const local = parsePhoneNumberFromString(phone, { defaultCountry });
  if (local?.isValid()) return local.number;

  // With its country code the right length will do, since new ranges open all the time.
  const international = parsePhoneNumberFromString(phone.replace(/^00/, '+'));
  return international?.isPossible() ? international.number : null;
}

export const readablePhone: BodyCheck<TypedPhone> = {
  fields: ['phone', 'region'],
  holds: (typed) => !typed.phone || readPhoneNumber(typed) !== null,
  message: {
    en: 'Check this number, and start it with its country code, such as +44.',
    fr: 'Vérifiez ce numéro et commencez par l’indicatif du pays, comme +33.',
  },
};
