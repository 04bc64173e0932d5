import { givenReason, type LogEntry } from '@tradesman/contract/api/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../data/use-schema-form';
import { SaveSheet } from '../../../editing/save-sheet';
import { FormTextField } from '../../../ui/form-fields';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';

interface ReasonSheetProps {
  action: LogEntry['action'];
  title: string;
  consequence: string;
  saveLabel: string;
  send: (body: { reason: string }) => Promise<unknown>;
  onClose: () => void;
}

export function ReasonSheet({ action, consequence, send, ...sheet }: ReasonSheetProps): ReactNode {
  const { t } = useTranslation('moderation');
  const { control, formState, submitTo } = useSchemaForm(givenReason, { reason: '' });
  const sayDone = (): void => showToast('success', t(`log.actions.${action}`));
  const submit = submitTo((body) => send(body).then(sayDone).then(sheet.onClose));
  return (
    <SaveSheet {...sheet} formState={formState} danger={action !== 'account_restored'} onSave={submit}>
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
