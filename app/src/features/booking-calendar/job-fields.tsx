import { MAX_JOB_PHOTOS } from '@tradesman/contract/api/bookings';
import { serves, type ServiceArea } from '@tradesman/contract/rules/service-area';
import KeyRound from 'lucide-react-native/icons/key-round';
import { memo, useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../text/formats';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-fields';
import { Row } from '../../ui/row';
import { PhotoField } from '../photos/photo-field';
import { AccessFields } from '../places/access-fields';
import { accessAfterChange } from '../places/address';
import { AddressField } from '../places/address-field';
import { PinOffer } from '../places/pin-offer';
import type { BookingValues } from './booking-values';

interface JobFieldsProps {
  control: Control<BookingValues, unknown, BookingValues>;
  serviceArea: ServiceArea;
  onUploading: (uploading: boolean) => void;
}

export const JobFields = memo(function JobFields({
  control,
  serviceArea,
  onUploading,
}: JobFieldsProps): ReactNode {
  const { t } = useTranslation('bookings');
  const address = useController({ control, name: 'address' });
  const photos = useController({ control, name: 'photoUrls' });
  const { field: flat } = useController({ control, name: 'flat' });
  const { field: accessNotes } = useController({ control, name: 'accessNotes' });
  const [editingAccess, setEditingAccess] = useState(false);

  const isOutside = address.field.value && !serves(serviceArea, address.field.value);
  return (
    <>
      <AddressField
        label={t('address.label')}
        value={address.field.value}
        near={{ lat: serviceArea.baseLat, lon: serviceArea.baseLon }}
        onChange={(picked) => {
          const typed = { flat: flat.value, accessNotes: accessNotes.value };
          const access = accessAfterChange(typed, address.field.value, picked);
          address.field.onChange(picked);
          flat.onChange(access.flat);
          accessNotes.onChange(access.accessNotes);
        }}
        error={
          isOutside
            ? t('address.outside', { radius: serviceArea.serviceRadiusKm })
            : address.fieldState.error && t('address.needed')
        }
      />
      {!isOutside && <PinOffer address={address.field.value} onChange={address.field.onChange} />}
      <FormTextField
        control={control}
        name="description"
        label={t('calendar.describe')}
        multiline
        lines={2}
      />
      <PhotoField
        label={t('calendar.photos')}
        max={MAX_JOB_PHOTOS}
        value={photos.field.value ?? []}
        onChange={photos.field.onChange}
        onBusyChange={onUploading}
        error={photos.fieldState.error?.message}
      />
      {editingAccess ? (
        <AccessFields control={control} autoFocus />
      ) : (
        <Row>
          <Button
            small
            variant="quiet"
            icon={KeyRound}
            label={dotted(flat.value, accessNotes.value) || t('address.addAccess')}
            onPress={() => setEditingAccess(true)}
          />
        </Row>
      )}
    </>
  );
});
