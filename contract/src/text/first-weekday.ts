// From the Unicode CLDR's week data, since Hermes has no `Intl.Locale`.
const SUNDAY_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

/** 0 is Sunday. */
export function firstWeekdayIn(region: string): number {
  if (SUNDAY_REGIONS.includes(region)) return 0;
  return SATURDAY_REGIONS.includes(region) ? 6 : 1;
}
