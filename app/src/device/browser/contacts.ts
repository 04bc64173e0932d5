import { toAddressLine, type AddressParts } from '@tradesman/contract/text/address-line';
import type { PickContact } from '../contacts';

// The Contact Picker API, which TypeScript's DOM types lack.
interface ContactsManager {
  getProperties: () => Promise<string[]>;
  select: (properties: string[]) => Promise<ContactInfo[]>;
}

interface ContactInfo {
  name?: string[];
  tel?: string[];
  email?: string[];
  address?: (AddressParts & { addressLine: string[] })[];
}

const { contacts } = navigator as { contacts?: ContactsManager };

export const pickBrowserContact: PickContact | undefined =
  contacts &&
  (async (): ReturnType<PickContact> => {
    // Asking for a property that this browser lacks is an error.
    const properties = (await contacts.getProperties()).filter((property) => property !== 'icon');
    const [contact] = await contacts.select(properties);
    if (!contact) return undefined;
    const [address] = contact.address ?? [];
    return {
      name: contact.name?.[0] ?? '',
      phones: contact.tel ?? [],
      email: contact.email?.[0] ?? '',
      addressLine: toAddressLine({
        street: address?.addressLine.join('\n'),
        city: address?.city,
        region: address?.region,
        postalCode: address?.postalCode,
      }),
    };
  });
