import { toAddressLine } from '@tradesman/contract/text/address-line';
// The newer API's picker gives only an id, and reading that needs access to the whole address book on iOS too.
import { presentContactPickerAsync, requestPermissionsAsync, type Contact } from 'expo-contacts/legacy';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { overOpenSheets } from '../../ui/layers';
import type { PickContact } from '../contacts';

export const pickPhoneContact: PickContact = async () => {
  // On Android the library looks the chosen contact up again, which needs the permission.
  if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) return 'refused';
  const contact = await overOpenSheets(presentContactPickerAsync);
  if (!contact) return undefined;

  // On iOS it leaves a copy of the contact's photo here.
  const photos = new Directory(Paths.cache, 'Contacts');
  if (photos.exists) photos.delete();

  const { phoneNumbers = [], emails, addresses } = contact;
  return {
    name: nameOf(contact),
    phones: phoneNumbers.flatMap(({ number }) => number ?? []),
    email: emails?.[0]?.email ?? '',
    addressLine: toAddressLine(addresses?.[0] ?? {}),
  };
};

/** Whatever its type says, the picker on iOS gives no `name`, only the parts. */
function nameOf({ name, namePrefix, firstName, middleName, lastName, nickname, company }: Contact): string {
  const inParts = [namePrefix, firstName, middleName, lastName].filter(Boolean).join(' ');
  return [name, inParts, nickname, company].find(Boolean) ?? '';
}
