import { savedAddressesApi, type SavedAddress } from '@tradesman/contract/api/saved-addresses';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedAddresses } from '../../../data/account';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { EditorLoader } from '../../../editing/editor-loader';
import { FormScreen } from '../../../editing/form-screen';
import { RemoveButton } from '../../../editing/remove-button';
import { FormSwitchRow, FormTextField } from '../../../ui/form-fields';
import { goBack } from '../../../ui/go-back';
import { Section } from '../../../ui/section';
import { contactOf } from '../../places/address';
import { DoorContactFields } from '../../places/door-contact';
import { AddressFields, addressSchema } from './address-fields';

/** Edits the saved address that `id` names, or adds one. */
export function EditAddressScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <EditorLoader title={t(id ? 'addresses.edit' : 'addresses.add')} query={useSavedAddresses()}>
      {({ items }) => <AddressForm saved={items.find((address) => address.id === id)} />}
    </EditorLoader>
  );
}

function AddressForm({ saved }: { saved?: SavedAddress }): ReactNode {
  const { t } = useTranslation(['account', 'door']);
  const form = useSchemaForm(addressSchema, {
    label: '',
    flat: '',
    accessNotes: '',
    isDefault: false,
    ...saved,
    ...contactOf(saved),
    place: saved,
  });
  const add = useSend(savedAddressesApi.add, SHOWS_OWN_ERRORS);
  const replace = useSend(savedAddressesApi.replace, SHOWS_OWN_ERRORS);
  const remove = useSend(savedAddressesApi.remove, { ...SHOWS_OWN_ERRORS, onSuccess: goBack });
  const submit = form.submitTo(async ({ place, ...details }) => {
    const body = { ...place, ...details };
    await (saved ? replace.mutateAsync({ params: { id: saved.id }, body }) : add.mutateAsync({ body }));
    goBack();
  });

  return (
    <FormScreen
      title={t(saved ? 'addresses.edit' : 'addresses.add')}
      form={form}
      onSubmit={submit}
      asksBeforeLeaving={!remove.isPending && !remove.isSuccess}
    >
      <AddressFields />
      <FormTextField
        control={form.control}
        name="label"
        label={t('addresses.label')}
        hint={t('addresses.labelHint')}
      />
      {!saved?.isDefault && (
        <FormSwitchRow control={form.control} name="isDefault" label={t('addresses.makeDefault')} />
      )}
      <Section title={t('door:contact.add')} hint={t('door:contact.hint')}>
        <DoorContactFields control={form.control} />
      </Section>
      {saved && (
        <RemoveButton
          question={t('addresses.removeQuestion')}
          consequence={t('addresses.removeEffect')}
          removal={remove}
          onConfirm={() => remove.mutate({ params: { id: saved.id } })}
        />
      )}
    </FormScreen>
  );
}
