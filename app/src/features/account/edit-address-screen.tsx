import { savedAddressesApi, type SavedAddress } from '@tradesman/contract/api/saved-addresses';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedAddresses } from '../../data/saved-addresses';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { useSchemaForm } from '../../data/use-schema-form';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { FormSwitchRow, FormTextField } from '../../ui/form-fields';
import { goBack } from '../../ui/go-back';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { AddressFields, addressSchema } from './address-fields';
import { FormScreen } from './form-screen';

/** Edits the saved address that `id` names, or adds one. */
export function EditAddressScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { id } = useLocalSearchParams<{ id?: string }>();
  const addresses = useSavedAddresses();
  if (addresses.data)
    return <AddressForm saved={addresses.data.items.find((address) => address.id === id)} />;
  return (
    <Screen title={t('addresses.address')} back>
      <Loaded query={addresses}>{() => null}</Loaded>
    </Screen>
  );
}

function AddressForm({ saved }: { saved?: SavedAddress }): ReactNode {
  const { t } = useTranslation('account');
  const form = useSchemaForm(addressSchema, { label: '', isDefault: false, ...saved, place: saved });
  const add = useSend(savedAddressesApi.add, SHOWS_OWN_ERRORS);
  const replace = useSend(savedAddressesApi.replace, SHOWS_OWN_ERRORS);
  const submit = form.submitTo(async ({ place, ...details }) => {
    const body = { ...place, ...details };
    await (saved ? replace.mutateAsync({ params: { id: saved.id }, body }) : add.mutateAsync({ body }));
    goBack();
  });

  return (
    <FormScreen
      title={t(saved ? 'addresses.edit' : 'addresses.add')}
      form={form}
      submitLabel={t('save')}
      onSubmit={submit}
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
      {saved && <RemoveButton id={saved.id} />}
    </FormScreen>
  );
}

function RemoveButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('account');
  const [asking, setAsking] = useState(false);
  const remove = useSend(savedAddressesApi.remove, { onSuccess: goBack });
  return (
    <>
      <Button
        variant="quietDanger"
        label={t('addresses.remove')}
        busy={remove.isPending}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        visible={asking}
        title={t('addresses.removeQuestion')}
        message={t('addresses.removeEffect')}
        confirmLabel={t('addresses.remove')}
        onConfirm={() => {
          setAsking(false);
          remove.mutate({ params: { id } });
        }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
