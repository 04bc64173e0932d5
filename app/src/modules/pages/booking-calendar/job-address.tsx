import type { DoorContact } from '@tradesman/contract/api/fields';
import { baseOf, serves, type ServiceArea } from '@tradesman/contract/rules/service-area';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Field } from '../../../ui/field';
import { ListRow } from '../../../ui/list-row';
import { AccessFields } from '../../places/access-fields';
import {
  accessAfterChange,
  addressText,
  contactAfterChange,
  hasContact,
  type Address,
} from '../../places/address';
import { AddressSheet } from '../../places/address-sheet';
import { DoorContactRow, DoorContactSheet } from '../../places/door-contact';
import { PinOffer } from '../../places/pin-offer';
import type { JobControl } from './booking-values';
import { ChangeRow } from '../../../editing/change-row';

interface JobAddressProps {
  control: JobControl;
  serviceArea?: ServiceArea;
}

export const JobAddress = memo(function JobAddress({ control, serviceArea }: JobAddressProps): ReactNode {
  const { t } = useTranslation(['bookings', 'places', 'door']);
  const { field, fieldState } = useController({ control, name: 'address' });
  const { field: flat, fieldState: flatState } = useController({ control, name: 'flat' });
  const { field: accessNotes, fieldState: notesState } = useController({ control, name: 'accessNotes' });
  const { field: contactName, fieldState: nameState } = useController({ control, name: 'contactName' });
  const { field: contactPhone, fieldState: phoneState } = useController({ control, name: 'contactPhone' });
  const [editingContact, setEditingContact] = useState(false);
  const [picking, setPicking] = useState(false);
  const [editingAccess, setEditingAccess] = useState(false);
  // A saved address's notes can be refused without ever having been opened.
  if (!editingAccess && (flatState.error || notesState.error)) setEditingAccess(true);
  const address: Address | undefined = field.value;
  const contact = { contactName: contactName.value, contactPhone: contactPhone.value };

  function setContact(chosen: DoorContact): void {
    contactName.onChange(chosen.contactName);
    contactPhone.onChange(chosen.contactPhone);
  }

  function change(picked: Address): void {
    const kept = accessAfterChange({ flat: flat.value, accessNotes: accessNotes.value }, address, picked);
    field.onChange(picked);
    flat.onChange(kept.flat);
    accessNotes.onChange(kept.accessNotes);
    setContact(contactAfterChange(contact, address, picked));
  }

  const label = t('address.label');
  const isOutside = address && serviceArea && !serves(serviceArea, address);
  const error = isOutside
    ? t('address.outside', { radius: serviceArea.serviceRadiusKm })
    : fieldState.error && t('address.needed');
  const access = dotted(flat.value, accessNotes.value);
  const addressRow = { icon: MapPin, onPress: () => setPicking(true) };
  const accessRow = { icon: KeyRound, onPress: () => setEditingAccess(true) };
  const editContact = (): void => setEditingContact(true);
  const contactOffer = !hasContact(contact) && (
    <Button small variant="quiet" label={t('door:contact.offer')} onPress={editContact} />
  );
  return (
    <>
      <Field
        label={label}
        action={contactOffer}
        error={error ?? (nameState.error ?? phoneState.error)?.message}
      >
        <Card divided>
          {address ? (
            <ChangeRow
              {...addressRow}
              label={label}
              title={address.label || addressText(address)}
              detail={address.label && addressText(address)}
            />
          ) : (
            <ListRow
              {...addressRow}
              title={t('places:choose')}
              aria-label={`${label}, ${t('places:choose')}`}
            />
          )}
          {hasContact(contact) && <DoorContactRow contact={contact} onChange={editContact} />}
          {!editingAccess &&
            (access ? (
              <ChangeRow {...accessRow} label={t('address.access')} title={access} />
            ) : (
              <ListRow {...accessRow} title={t('address.addAccess')} />
            ))}
        </Card>
        {!isOutside && <PinOffer address={address} onChange={field.onChange} />}
      </Field>
      {editingAccess && <AccessFields control={control} autoFocus />}
      {editingContact && (
        <DoorContactSheet contact={contact} onSave={setContact} onClose={() => setEditingContact(false)} />
      )}
      {picking && (
        <AddressSheet
          title={label}
          near={serviceArea && baseOf(serviceArea)}
          onPick={change}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
});
