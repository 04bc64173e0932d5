import { reportsApi, type Report } from '@tradesman/contract/api/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { useSchemaForm } from '../../data/use-schema-form';
import { SaveSheet } from '../../editing/save-sheet';
import { FormTextField } from '../../ui/form-fields';
import { Text } from '../../ui/text';

const noteForm = reportsApi.settle.body.pick({ reason: true });

interface ProblemDecisionSheetProps {
  report: Report;
  outcome: 'upheld' | 'dismissed';
  onDone: () => void;
  onClose: () => void;
}

export function ProblemDecisionSheet({
  report,
  outcome,
  onDone,
  onClose,
}: ProblemDecisionSheetProps): ReactNode {
  const { t } = useTranslation(['problems', 'moderation']);
  const { id, subject, reporter } = report;
  const settle = useSend(reportsApi.settle, { ...SHOWS_OWN_ERRORS, onSuccess: onDone });
  const { control, formState, submitTo } = useSchemaForm(noteForm, { reason: '' });
  const submit = submitTo(({ reason }) =>
    settle.mutateAsync({ params: { id }, body: { outcome, reason } }).then(onClose),
  );
  return (
    <SaveSheet
      title={t(`operator.${outcome}.question`)}
      formState={formState}
      saveLabel={t(
        outcome === 'upheld' ? 'moderation:reports.uphold.action' : 'moderation:reports.dismiss.action',
      )}
      onSave={submit}
      onClose={onClose}
    >
      <Text color="muted">
        {t(`operator.${outcome}.consequence`, { name: subject.displayName })} {t('operator.told')}{' '}
        {t('noRefund')}
      </Text>
      {/* The server keeps no note that could name a deleted person. */}
      {!subject.deleted && !reporter?.deleted && (
        <FormTextField control={control} name="reason" label={t('operator.note')} multiline lines={3} />
      )}
    </SaveSheet>
  );
}
