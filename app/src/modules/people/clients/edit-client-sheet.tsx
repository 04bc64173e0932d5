import type { Client } from '@tradesman/contract/api/clients';
import type { ReactNode } from 'react';
import { useEditClient } from '../../../data/clients';
import { SHOWS_OWN_ERRORS } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { SaveSheet } from '../../../editing/save-sheet';
import { spacedPhone } from '../../../text/spaced-phone';
import { ClientField, clientForm, type ClientFieldName } from './client-fields';

interface EditClientSheetProps {
  client: Client;
  fields: ClientFieldName[];
  onClose: () => void;
}

export function EditClientSheet({ client, fields, onClose }: EditClientSheetProps): ReactNode {
  const { control, formState, submitTo } = useSchemaForm(clientForm, {
    ...client,
    phone: spacedPhone(client.phone),
    email: client.email ?? '',
  });
  const { dirtyFields } = formState;
  const edit = useEditClient(SHOWS_OWN_ERRORS);
  const submit = submitTo(async (values) => {
    // Only what was changed, so that a customer's name goes on following their account's.
    const body = Object.fromEntries(
      fields.filter((name) => dirtyFields[name]).map((name) => [name, values[name]]),
    );
    await edit.mutateAsync({ params: { id: client.id }, body });
    onClose();
  });
  return (
    <SaveSheet title={client.name} formState={formState} onSave={submit} onClose={onClose}>
      {fields.map((name) => (
        <ClientField key={name} control={control} name={name} autoFocus={fields.length === 1} />
      ))}
    </SaveSheet>
  );
}
