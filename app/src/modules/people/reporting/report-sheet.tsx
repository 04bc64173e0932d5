import { complaint, REPORT_REASONS, reportsApi, type ReportTarget } from '@tradesman/contract/api/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { SaveSheet } from '../../../editing/save-sheet';
import { FormRadioGroup, FormTextField } from '../../../ui/form-fields';
import { showToast } from '../../../ui/toast';

export function ReportSheet({ target, onClose }: { target: ReportTarget; onClose: () => void }): ReactNode {
  const { t } = useTranslation('moderation');
  const report = useSend(reportsApi.create, SHOWS_OWN_ERRORS);
  const { control, formState, submitTo } = useSchemaForm(complaint, { note: '' });
  const send = submitTo(async (body) => {
    await report.mutateAsync({ body: { ...target, ...body } });
    onClose();
    showToast('success', t('report.sent'));
  });
  return (
    <SaveSheet
      title={t(`report.${target.kind}`)}
      formState={formState}
      saveLabel={t('report.send')}
      onSave={send}
      onClose={onClose}
    >
      <FormRadioGroup
        control={control}
        name="reason"
        label={t('report.why')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('report.note')}
        hint={t('report.hint')}
        multiline
        lines={3}
      />
    </SaveSheet>
  );
}
