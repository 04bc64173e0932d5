import { accountApi } from '@tradesman/contract/api/account';
import { savedAddressesApi } from '@tradesman/contract/api/saved-addresses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserChange } from '../../../data/account';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { FormScreen } from '../../../editing/form-screen';
import { goBack } from '../../../ui/go-back';
import { Text } from '../../../ui/text';
import { AddressFields, addressSchema } from './address-fields';
import { ContactFields, contactSchema, useStoredContact } from './contact-fields';

const schema = contactSchema.extend(addressSchema.partial({ place: true }).shape);

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation('account');
  const form = useSchemaForm(schema, {
    ...useStoredContact(),
    label: t('addresses.home'),
    flat: '',
    accessNotes: '',
    isDefault: true,
  });
  const update = useUserChange(accountApi.update, SHOWS_OWN_ERRORS);
  const addAddress = useSend(savedAddressesApi.add, SHOWS_OWN_ERRORS);
  const submit = form.submitTo(async ({ displayName, phone, region, place, ...details }) => {
    await update.mutateAsync({ body: { displayName, phone, region } });
    if (place) await addAddress.mutateAsync({ body: { ...place, ...details } });
    goBack();
  });

  return (
    <FormScreen
      title={t('profile.setupTitle')}
      form={form}
      onSubmit={submit}
      asksBeforeLeaving
      otherAction={{ label: t('profile.skip'), onPress: goBack }}
    >
      <Text color="muted">{t('profile.setupIntro')}</Text>
      <ContactFields />
      <AddressFields />
    </FormScreen>
  );
}
