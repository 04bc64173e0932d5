import { serves, type ServiceArea } from '@tradesman/contract/rules/service-area';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Field } from '../../../ui/field';
import { ListRow } from '../../../ui/list-row';
import { AccessFields } from '../../places/access-fields';
import { accessAfterChange, addressText, type Address } from '../../places/address';
import { AddressSheet } from '../../places/address-sheet';
import { PinOffer } from '../../places/pin-offer';
import type { JobControl } from './booking-values';
import { ChangeRow } from '../../../editing/change-row';

interface JobAddressProps {
  control: JobControl;
  serviceArea?: ServiceArea;
}

export const JobAddress = memo(function JobAddress({ control, serviceArea }: JobAddressProps): ReactNode {
  const { t } = useTranslation(['bookings', 'places']);
  const { field, fieldState } = useController({ control, name: 'address' });
  const { field: flat, fieldState: flatState } = useController({ control, name: 'flat' });
  const { field: accessNotes, fieldState: notesState } = useController({ control, name: 'accessNotes' });
  const [picking, setPicking] = useState(false);
  const [editingAccess, setEditingAccess] = useState(false);
  // A saved address's notes can be refused without ever having been opened.
  if (!editingAccess && (flatState.error || notesState.error)) setEditingAccess(true);
  const address: Address | undefined = field.value;

  function change(picked: Address): void {
    const kept = accessAfterChange({ flat: flat.value, accessNotes: accessNotes.value }, address, picked);
    field.onChange(picked);
    flat.onChange(kept.flat);
    accessNotes.onChange(kept.accessNotes);
  }

  const label = t('address.label');
  const isOutside = address && serviceArea && !serves(serviceArea, address);
  const error = isOutside
    ? t('address.outside', { radius: serviceArea.serviceRadiusKm })
    : fieldState.error && t('address.needed');
  const access = dotted(flat.value, accessNotes.value);
  const addressRow = { icon: MapPin, onPress: () => setPicking(true) };
  const accessRow = { icon: KeyRound, onPress: () => setEditingAccess(true) };
  return (
    <>
      <Field label={label} error={error}>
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
      {picking && (
        <AddressSheet
          title={label}
          near={serviceArea && { lat: serviceArea.baseLat, lon: serviceArea.baseLon }}
          onPick={change}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
});
