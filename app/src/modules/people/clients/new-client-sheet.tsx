import { clientsApi, type Client } from '@tradesman/contract/api/clients';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../data/session';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import type { PickedContact } from '../../../device/contacts';
import { SaveSheet } from '../../../editing/save-sheet';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ChoiceChips } from '../../../ui/choice-chips';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { ClientField, clientForm } from './client-fields';
import { ClientListRow } from './client-list-row';
import { ContactButton } from './contact-button';

const LOOKS_LIKE_A_NUMBER = /^[\d\s+().-]+$/;
const EMPTY = { name: '', phone: '', email: '', addressLine: '', note: '' };

interface NewClientSheetProps {
  /** What was searched for, which is the name or the number. */
  typed: string;
  /** With the new client, or with the one whom they turn out to be. */
  onDone: (client: Client) => void;
  onClose: () => void;
}

/** It starts with only what is needed while the client is on the phone. */
export function NewClientSheet({ typed, onDone, onClose }: NewClientSheetProps): ReactNode {
  const { t } = useTranslation(['clients', 'ui']);
  const { api } = useSession();
  const start = { ...EMPTY, [LOOKS_LIKE_A_NUMBER.test(typed) ? 'phone' : 'name']: typed };
  const { control, formState, submitTo, reset, setValue, getValues } = useSchemaForm(clientForm, start);
  const phone = useWatch({ control, name: 'phone' });
  const [showsAll, setShowsAll] = useState(false);
  const [theirPhones, setTheirPhones] = useState<string[]>([]);
  const [alike, setAlike] = useState<Client[]>([]);
  const add = useSend(clientsApi.add, SHOWS_OWN_ERRORS);

  function fillIn({ phones, ...details }: PickedContact): void {
    reset({ ...getValues(), ...details, phone: phones[0] ?? '' }, { keepDefaultValues: true });
    setTheirPhones([...new Set(phones)]);
    if (details.email || details.addressLine) setShowsAll(true);
  }

  const submit = submitTo(async (body) => {
    const query = { name: body.name, phone: body.phone ?? '', email: body.email ?? '' };
    const { clients } = await api(clientsApi.alike, { query });
    if (clients.length > 0) setAlike(clients);
    else onDone(await add.mutateAsync({ body }));
  });
  const addAnyway = submitTo((body) =>
    add
      .mutateAsync({ body })
      .then(onDone)
      .finally(() => setAlike([])),
  );

  return (
    <SaveSheet title={t('new')} saveLabel={t('save')} formState={formState} onSave={submit} onClose={onClose}>
      <ContactButton onPick={fillIn} />
      <ClientField control={control} name="name" autoFocus={!start.name} />
      <ClientField control={control} name="phone" autoFocus={!!start.name} onSubmitEditing={submit} />
      {theirPhones.length > 1 && (
        <ChoiceChips
          label={t('contacts.theirNumbers')}
          value={phone ?? ''}
          options={theirPhones.map((value) => ({ value, label: value }))}
          onChange={(value) => setValue('phone', value)}
        />
      )}
      {showsAll ? (
        (['email', 'addressLine', 'note'] as const).map((name) => (
          <ClientField key={name} control={control} name={name} />
        ))
      ) : (
        <Button small variant="quiet" label={t('moreFields')} onPress={() => setShowsAll(true)} />
      )}
      {alike.length > 0 && (
        <ConfirmSheet
          title={t('alike.title')}
          message={t('alike.message')}
          confirmLabel={t('alike.addAnyway')}
          cancelLabel={t('ui:unsaved.keep')}
          busy={add.isPending}
          onConfirm={addAnyway}
          onClose={() => setAlike([])}
        >
          <Card divided>
            {alike.map((client) => (
              <ClientListRow key={client.id} client={client} onPress={onDone} />
            ))}
          </Card>
        </ConfirmSheet>
      )}
    </SaveSheet>
  );
}
