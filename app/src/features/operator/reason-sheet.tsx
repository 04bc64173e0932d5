import { givenReason } from '@tradesman/contract/api/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../data/use-schema-form';
import { FormTextField } from '../../ui/form-fields';
import { Text } from '../../ui/text';
import { SaveSheet } from '../editing/save-sheet';

interface ReasonSheetProps {
  title: string;
  consequence: string;
  saveLabel: string;
  send: (body: { reason: string }) => Promise<unknown>;
  onClose: () => void;
}

export function ReasonSheet({ consequence, send, ...sheet }: ReasonSheetProps): ReactNode {
  const { t } = useTranslation('moderation');
  const { control, formState, submitTo } = useSchemaForm(givenReason, { reason: '' });
  return (
    <SaveSheet {...sheet} formState={formState} onSave={submitTo((body) => send(body).then(sheet.onClose))}>
      <Text color="muted">{consequence}</Text>
      <FormTextField
        control={control}
        name="reason"
        label={t('operator.reason')}
        hint={t('operator.reasonHint')}
        multiline
        lines={3}
      />
    </SaveSheet>
  );
}
