const HOUSE_NUMBER = /^\d[\d/-]*([a-z]|\s?bis|\s?ter)?,?\s+/i;

/** "Park Row", from "12 Park Row, Leeds" or "12 bis, Park Row, Leeds". */
export function streetName(addressLine: string): string {
  return addressLine.replace(HOUSE_NUMBER, '').replace(/,.*/, '');
}

/** The same with its number. */
export function streetLine(addressLine: string): string {
  return (HOUSE_NUMBER.exec(addressLine)?.[0] ?? '') + streetName(addressLine);
}
