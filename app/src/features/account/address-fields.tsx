import { savedAddressesApi } from '@tradesman/contract/api/saved-addresses';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { bindToForm } from '../../ui/form-fields';
import { AccessFields } from '../places/access-fields';
import { AddressField } from '../places/address-field';

const FormAddressField = bindToForm(AddressField);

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
  const place = useWatch({ control, name: 'place' });
  return (
    <>
      <FormAddressField control={control} name="place" offersSaved={false} label={t('addresses.address')} />
      {place && <AccessFields control={control} />}
    </>
  );
}
