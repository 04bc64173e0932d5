import { savedAddressesApi } from '@tradesman/contract/api/saved-addresses';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { AccessFields } from '../../places/access-fields';
import { AddressField } from '../../places/address-field';
import { PinOffer } from '../../places/pin-offer';

const PICKED_TOGETHER = {
  line: true,
  city: true,
  postcode: true,
  lat: true,
  lon: true,
  exactPosition: true,
} as const;
const { body } = savedAddressesApi.add;

/** A saved address, with the parts that the picker gives as one field. */
export const addressSchema = body.omit(PICKED_TOGETHER).extend({ place: body.pick(PICKED_TOGETHER) });

/** For a form whose schema includes `addressSchema`. */
export function AddressFields(): ReactNode {
  const { t } = useTranslation('account');
  const { control } = useFormContext<z.input<typeof addressSchema>>();
  const { field: place, fieldState } = useController({ control, name: 'place' });
  const { field: flat } = useController({ control, name: 'flat' });
  return (
    <>
      <AddressField
        label={t('addresses.address')}
        offersSaved={false}
        value={place.value}
        error={fieldState.error?.message}
        onChange={(picked) => {
          place.onChange(picked);
          if (picked.flat) flat.onChange(picked.flat);
        }}
      />
      {/* Without its id, the pin is saved with the rest of the form and not at once. */}
      <PinOffer address={place.value && { ...place.value, id: undefined }} onChange={place.onChange} />
      {place.value && <AccessFields control={control} />}
    </>
  );
}
