import type { Translated } from '../text/language';

// ISO 4217's codes, by their decimals. `Intl` knows other figures, such as none for ALL or IQD, and they differ
// from one device to the next.
const CODES_BY_DECIMALS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BOV BRL BSD BTN BWP BYN BZD CAD CDF CHE
      CHF CHW CNY COP COU CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD
      HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP
      MRU MUR MVR MWK MXN MXV MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD
      SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD USN UYU UZS
      VED VES WST XAD XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

const DECIMALS = new Map(
  Object.entries(CODES_BY_DECIMALS).flatMap(([decimals, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(decimals)] as const),
  ),
);

/** ISO 4217's code for a job that has no price yet, by someone who has never named one. */
export const NO_CURRENCY = 'XXX';

export function isCurrency(code: string): boolean {
  return DECIMALS.has(code);
}

/** A stored code may not be on the list, as currencies get withdrawn. It then has the usual two. */
export function decimalsOf(currency: string): number {
  return DECIMALS.get(currency) ?? 2;
}

export function isExact(amount: number, currency: string): boolean {
  return Number(amount.toFixed(decimalsOf(currency))) === amount;
}

/** For `Intl.NumberFormat`. A stored amount with more decimals than its currency is shown as it is. */
export function moneyFormat(currency: string): Intl.NumberFormatOptions {
  return {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalsOf(currency),
    maximumFractionDigits: 6,
  };
}

export const NOT_A_CURRENCY: Translated = {
  en: 'This is not a currency. Use an ISO 4217 code, such as EUR.',
  fr: 'Cette devise n’existe pas. Indiquez un code ISO 4217, comme EUR.',
};

export function tooManyDecimals(currency: string): Translated {
  const most = decimalsOf(currency);
  return most === 0
    ? {
        en: `An amount in ${currency} has no decimals.`,
        fr: `Un montant en ${currency} n’a pas de décimales.`,
      }
    : {
        en: `An amount in ${currency} has at most ${most} decimals.`,
        fr: `Un montant en ${currency} a ${most} décimales au plus.`,
      };
}

/** For a sentence that the server writes, which knows a reader's language but not their region. */
export function sayMoney(amount: number, currency: string): Translated {
  const format = moneyFormat(currency);
  return { en: amount.toLocaleString('en', format), fr: amount.toLocaleString('fr', format) };
}
