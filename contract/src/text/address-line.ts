export interface AddressParts {
  /** It may have several lines. */
  street?: string;
  city?: string;
  region?: string;
  postalCode?: string;
}

/** "12 Rue Exemple, 75004 Paris" or "4 Model Lane, Leeds LS1 1AA", from an address book's fields. */
export function toAddressLine({ street = '', city, region, postalCode = '' }: AddressParts): string {
  const town = /^\d+$/.test(postalCode) && !region ? [postalCode, city] : [city, region, postalCode];
  return [...street.split(/[\r\n]/), town.filter(Boolean).join(' ')]
    .map((part) => part.trim().replace(/,$/, ''))
    .filter(Boolean)
    .join(', ');
}
