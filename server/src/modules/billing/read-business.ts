import type { Business, WaysToPay } from '@tradesman/contract/api/business';
import type { Db } from '../../db/schema';

export const NO_DETAILS = { address: null, taxId: null, legalNotes: null };
const NO_WAY_TO_PAY: WaysToPay = { iban: null, paymentNote: null, paymentUrl: null };

export function hasAnyWayToPay(waysToPay: WaysToPay | null | undefined): waysToPay is WaysToPay {
  return Object.values(waysToPay ?? {}).some(Boolean);
}

export async function readBusiness(db: Db, userId: string): Promise<Business> {
  const business = await db
    .selectFrom('businesses')
    .select(['seller', 'waysToPay', 'firstInvoiceNumber', 'invoicesIssued'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return {
    ...(business?.seller ?? { ...NO_DETAILS, legalName: null }),
    ...(business?.waysToPay ?? NO_WAY_TO_PAY),
    firstInvoiceNumber: business?.firstInvoiceNumber ?? 1,
    hasInvoiced: !!business?.invoicesIssued,
  };
}
