import type { Seller } from '@tradesman/contract/api/business';
import type { Invoice } from '@tradesman/contract/api/invoices';
import type { Tone } from '@tradesman/contract/look/tokens';
import type { Formats } from '@tradesman/contract/text/formats';
import type { Language } from '@tradesman/contract/text/language';
import anyAscii from 'any-ascii';
import { regionalFormats } from '../../../html/visitor-formats';
import type { PaymentInWords } from './say-payment';

/** All that a PDF says, whether it is a quote, an invoice or a credit note. */
export interface Paper extends Customs {
  /** Such as "Deposit invoice". */
  kind: string;
  number: string;
  createdAt: string;
  seller: Seller;
  client: { name: string; address: string | null };
  dates: { label: string; date: string }[];
  title: string;
  price: Pick<Invoice, 'currency' | 'pricesIncludeTax' | 'lines' | 'net' | 'tax' | 'taxes' | 'total'>;
  /** In place of "Total". */
  totalLabel?: string;
  /** Sentences that say what the price is for, such as which invoice it cancels. */
  terms: string[];
  visits: string[];
  note: string | null;
  /** Why there is nothing left to answer or to pay. */
  outcome: { tone: Tone; text: string } | null;
  payment: PaymentInWords | null;
}

interface Customs {
  formats: Formats;
  size: 'A4' | 'LETTER';
}

const LETTER_REGIONS: Record<string, string> = { USD: 'US', CAD: 'CA', MXN: 'MX' };
const LONGEST_FILE_NAME = 80;

/** They go by the currency, which a paper keeps wherever its author moves. */
export function customsOf(currency: string, language: Language): Customs {
  const region = LETTER_REGIONS[currency];
  return { formats: regionalFormats(language, region), size: region ? 'LETTER' : 'A4' };
}

export function chargesTax({ price }: Paper): boolean {
  return price.taxes.some(({ rate }) => rate > 0);
}

/** Only ASCII letters, digits and hyphens, which mean nothing to a header, an archive or a file system. */
export function fileNameOf({ kind, number, seller }: Paper): string {
  const words = anyAscii(`${kind} ${number} ${seller.legalName}`).slice(0, LONGEST_FILE_NAME);
  return `${words.match(/[a-z\d]+/gi)?.join('-')}.pdf`;
}
