// oxlint-disable-next-line typescript/triple-slash-reference -- Other workspaces compile this file too.
/// <reference path="./sepa-payment-qr-code.d.ts" />
import { isSEPACountry } from 'ibantools';
import generateQrCode from 'sepa-payment-qr-code';

// In UTF-16 units, as the library counts. That is 210 bytes at most, so the code never passes its own 331.
const LONGEST_NAME = 70;
const HALF_A_CHARACTER = /[\ud800-\udbff]$/;

interface Transfer {
  name: string;
  iban: string;
  euros: number;
  reference: string;
}

/** The text of the European Payments Council's QR code, from which a banking app fills in a transfer. */
export function transferCode({ name, iban, euros, reference }: Transfer): string | null {
  if (!isSEPACountry(iban.slice(0, 2))) return null;
  try {
    return generateQrCode({
      name: name.slice(0, LONGEST_NAME).replace(HALF_A_CHARACTER, '').trim(),
      iban,
      amount: euros,
      unstructuredReference: reference,
      // The library ends with the separator of a field that we leave empty.
    }).trimEnd();
  } catch {
    // It refuses a billion euros, and a few IBANs that ibantools accepts. The invoice still gives the details.
    return null;
  }
}
