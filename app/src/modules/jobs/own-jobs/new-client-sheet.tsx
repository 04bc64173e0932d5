import { clientsApi, type Client } from '@tradesman/contract/api/clients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { SaveSheet } from '../../../editing/save-sheet';
import { FormTextField } from '../../../ui/form-fields';

const LOOKS_LIKE_A_NUMBER = /^[\d\s+().-]+$/;

interface NewClientSheetProps {
  /** What was searched for, which is the name or the number. */
  typed: string;
  onAdded: (client: Client) => void;
  onClose: () => void;
}

/** Only what is needed while the client is on the phone. */
export function NewClientSheet({ typed, onAdded, onClose }: NewClientSheetProps): ReactNode {
  const { t } = useTranslation('ownJobs', { keyPrefix: 'client' });
  const start = LOOKS_LIKE_A_NUMBER.test(typed) ? { name: '', phone: typed } : { name: typed, phone: '' };
  const { control, formState, submitTo } = useSchemaForm(clientsApi.add.body, start);
  const add = useSend(clientsApi.add, SHOWS_OWN_ERRORS);
  const submit = submitTo((body) =>
    add.mutateAsync({ body: { ...body, phone: body.phone || null } }).then(onAdded),
  );
  return (
    <SaveSheet title={t('new')} saveLabel={t('add')} formState={formState} onSave={submit} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!start.name}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('phone')}
        inputMode="tel"
        autoComplete="off"
        autoFocus={!!start.name}
        onSubmitEditing={submit}
      />
    </SaveSheet>
  );
}
