/** What a customer agrees to when they request a service. */
export interface ServiceTerms {
  priceFrom: number | null;
  durationMinutes: number;
  currency?: string | null;
}

/** The currency counts only where one was seen, beside a price. */
export function termsDiffer(seen: ServiceTerms, current: ServiceTerms): boolean {
  return (
    seen.priceFrom !== current.priceFrom ||
    seen.durationMinutes !== current.durationMinutes ||
    (seen.priceFrom !== null && !!seen.currency && seen.currency !== current.currency)
  );
}
