import { MAX_PAYMENT_URL_LENGTH, type WaysToPay } from '@tradesman/contract/api/business';
import type { Translated } from '@tradesman/contract/text/language';
import { withoutInvisibles } from '@tradesman/contract/text/one-line';
import { isValidIBAN } from 'ibantools';
import { ApiError } from '../../http/api-error';

const NOT_AN_IBAN: Translated = {
  en: 'This is not a valid IBAN. Check it against your bank’s papers.',
  fr: 'Cet IBAN n’est pas valide. Comparez-le à votre relevé d’identité bancaire.',
};
const NOT_A_SAFE_LINK: Translated = {
  en: 'Enter one web address that starts with https:// and holds no user name or password.',
  fr: 'Saisissez une seule adresse web, en https:// et sans identifiant ni mot de passe.',
};

// A colon before a digit gives a port.
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i;
// Neither an IP address nor a name that only one network knows.
const TOP_LEVEL_DOMAIN = /\.[a-z][a-z\d-]+$/;

/** Reads them as people type or paste them, and names every fault at once. */
export function readWaysToPay(typed: Partial<WaysToPay>): WaysToPay {
  const iban = typed.iban ? readIban(typed.iban) : null;
  const paymentUrl = typed.paymentUrl ? readPaymentUrl(typed.paymentUrl) : null;
  if (iban === undefined || paymentUrl === undefined) {
    const fields = {
      ...(iban === undefined && { iban: NOT_AN_IBAN }),
      ...(paymentUrl === undefined && { paymentUrl: NOT_A_SAFE_LINK }),
    };
    throw new ApiError('invalid', { fields });
  }
  return { iban, paymentNote: typed.paymentNote?.trim() || null, paymentUrl };
}

function readIban(typed: string): string | undefined {
  const iban = withoutInvisibles(typed)
    .toUpperCase()
    .replace(/[\s\p{P}]/gu, '')
    .replace(/^IBAN/, '');
  return isValidIBAN(iban) ? iban : undefined;
}

function readPaymentUrl(typed: string): string | undefined {
  const url = /\s/.test(typed) ? null : URL.parse(SCHEME.test(typed) ? typed : `https://${typed}`);
  if (url?.protocol !== 'https:' || url.username || url.password) return undefined;
  return TOP_LEVEL_DOMAIN.test(url.hostname) && url.href.length <= MAX_PAYMENT_URL_LENGTH
    ? url.href
    : undefined;
}
