import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { invalidField } from '../../http/api-error';

/** Turns a number as people type it into E.164. */
export function readPhoneNumber(typed: string, region: string): string {
  // The device's region is only a guess at the number's country, so the number must really exist there.
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  const local = parsePhoneNumberFromString(typed, { defaultCountry });
  if (local?.isValid()) return local.number;

  // With its country code the right length will do, since new ranges open all the time.
  const international = parsePhoneNumberFromString(typed.replace(/^00/, '+'));
  if (international?.isPossible()) return international.number;

  throw invalidField('phone', {
    en: 'Check this number, and start it with its country code, such as +44.',
    fr: 'Vérifiez ce numéro et commencez par l’indicatif du pays, comme +33.',
  });
}
