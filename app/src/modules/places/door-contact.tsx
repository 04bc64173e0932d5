import { doorContact, type DoorContact } from '@tradesman/contract/api/fields';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUserIfAny } from '../../data/session';
import { useSchemaForm } from '../../data/use-schema-form';
import { ChangeRow } from '../../editing/change-row';
import { SaveSheet } from '../../editing/save-sheet';
import { dotted } from '../../text/formats';
import { spacedPhone } from '../../text/spaced-phone';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-fields';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { contactOf, hasContact } from './address';

interface ContactRowProps {
  contact: DoorContact;
  isPast?: boolean;
  /** For a row that cannot be changed. */
  trailing?: ReactNode;
  onChange?: () => void;
}

export function DoorContactRow({ contact, isPast, trailing, onChange }: ContactRowProps): ReactNode {
  const { t } = useTranslation('door', { keyPrefix: 'contact' });
  const name = contact.contactName;
  const detail = spacedPhone(contact.contactPhone);
  const coming = name ? t('named', { name }) : t('unnamed');
  const row = { icon: User, title: isPast ? dotted(t('past'), name) : coming, detail };
  return onChange ? <ChangeRow {...row} onPress={onChange} /> : <ListRow {...row} trailing={trailing} />;
}

interface ContactSheetProps {
  contact: DoorContact;
  onSave: (contact: DoorContact) => unknown;
  onClose: () => void;
}

export function DoorContactSheet({ contact, onSave, onClose }: ContactSheetProps): ReactNode {
  const { t } = useTranslation('door', { keyPrefix: 'contact' });
  const isTradesperson = useUserIfAny()?.role === 'tradesperson';
  const { control, formState, submitTo, reset } = useSchemaForm(doorContact, contactOf(contact));
  const save = submitTo(async (typed) => {
    await onSave(typed);
    onClose();
  });

  function remove(): void {
    reset(contactOf(undefined));
    save();
  }

  return (
    <SaveSheet title={t('title')} formState={formState} onSave={save} onClose={onClose}>
      {!isTradesperson && <Text color="muted">{t('hint')}</Text>}
      <DoorContactFields control={control} autoFocus={!hasContact(contact)} />
      {hasContact(contact) && <Button variant="quietDanger" label={t('remove')} onPress={remove} />}
    </SaveSheet>
  );
}

export function DoorContactFields<Values extends DoorContact, Output>({
  control,
  autoFocus,
}: {
  control: Control<Values, unknown, Output>;
  autoFocus?: boolean;
}): ReactNode {
  const { t } = useTranslation('door', { keyPrefix: 'contact' });
  // Autofill would offer the user's own name and number.
  const field = { control, autoComplete: 'off' } as const;
  return (
    <>
      <FormTextField
        {...field}
        name={'contactName' as FieldPath<Values>}
        label={t('name')}
        autoCapitalize="words"
        autoFocus={autoFocus}
      />
      <FormTextField
        {...field}
        name={'contactPhone' as FieldPath<Values>}
        label={t('phone')}
        inputMode="tel"
      />
    </>
  );
}
