// A country's single emergency number or, where it has none, that of its fire brigade. Each agrees with the emergency
// numbers of Google's libphonenumber. A country is left out where sources disagree.
const COUNTRIES_BY_NUMBER = {
  '112': `AD AT AX AZ BE BG BY CH CY CZ DE DK EE ES FI FO FR GE GI GR HR HU ID IE IN IS IT KW KZ LI LT LU LV MC MD ME MK
    MT NL PL PT RE RO RU RW SE SI SJ SK TR UA VA YT ZA`,
  '911': 'AG AI AR AS BM BS BZ CA CR DO EC GD GU JO KN KY LC LR MP MX PA PH PR PY SV US UY VC VI',
  '999': 'BD BH DM GB GG HK IM JE KE MO MY QA SC UG ZM ZW',
  '000': 'AU CC CX',
  '111': 'NZ',
  '14': 'DZ',
  '15': 'MA',
  '18': 'BF BL DJ GA GF GP KM MF ML MQ NC NE PF PM SN TD WF',
  '102': 'IL',
  '110': 'JM NO',
  '114': 'VN',
  '116': 'PE',
  '118': 'BJ CF CG MG TG',
  '119': 'CN JP KR TW',
  '123': 'CO',
  '132': 'CL',
  '180': 'CI EG',
  '193': 'BR',
  '198': 'TN',
  '199': 'TH',
  '995': 'SG',
  '997': 'AE',
};

export function emergencyNumberIn(countryCode: string | undefined): string | undefined {
  return Object.entries(COUNTRIES_BY_NUMBER).find(([, codes]) =>
    codes.split(/\s+/).includes(countryCode ?? ''),
  )?.[0];
}
