import { getCountry, getCurrencies, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from './locale';

/** One adapter serves phones and browsers. */
export function readLocale(): DeviceLocale {
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    region: getCountry(),
    currency: getCurrencies()[0] ?? 'USD',
    timezone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
  };
}
