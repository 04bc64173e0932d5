// The package ships no types.
declare module 'sepa-payment-qr-code' {
  export default function generateQrCode(transfer: {
    name: string;
    iban: string;
    amount: number;
    unstructuredReference: string;
  }): string;
}
