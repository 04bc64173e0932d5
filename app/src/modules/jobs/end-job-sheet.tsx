import { jobsApi, type Job, type JobEnding } from '@tradesman/contract/api/jobs';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { otherParty } from '@tradesman/contract/rules/transitions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../data/client';
import { useOnline } from '../../data/connection';
import { useJobChange } from '../../data/jobs';
import { useUser } from '../../data/session';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Outcome } from '../../ui/outcome';
import { useCloseGuard } from '../../ui/use-close-guard';
import { useCloseWhen } from '../../ui/use-close-when';
import { ReasonField } from './reason-field';

/** A customer who cancels a job that they are still asking about only stops asking that one person. */
export function wordingOfEnding(job: Job, ending: JobEnding): JobEnding | 'stopped' {
  return ending === 'cancelled' && job.enquiry?.status === 'open' ? 'stopped' : ending;
}

interface EndJobSheetProps {
  job: Job;
  /** One of the job's `endings`. */
  ending: JobEnding;
  onClose: () => void;
}

/** Asks before an enquiry is declined, or a job is cancelled whole or finished early. */
export function EndJobSheet({ job, ending, onClose }: EndJobSheetProps): ReactNode {
  const { t } = useTranslation(['enquiries', 'actions']);
  const online = useOnline();
  const name = job[otherParty(useUser().role)].displayName;
  const [wording] = useState(wordingOfEnding(job, ending));
  const [reason, setReason] = useState('');
  const { mutate, error, isIdle, isPending, isSuccess } = useJobChange(jobsApi.end, {
    jobId: job.id,
    hasWorked: ({ endings, enquiry }) =>
      ending === 'declined' ? enquiry?.status === ending : !endings.includes(ending),
  });
  useCloseWhen(isIdle && !job.endings.includes(ending), onClose);
  const guard = useCloseGuard(!isSuccess && reason.trim() !== '', onClose);
  const reasonFault =
    failedWith(error, 'reason_required', 'invalid') && (error.fields.reason ?? error.message);

  return (
    <ConfirmSheet
      title={t(`end.${wording}.title`)}
      message={t(`end.${wording}.message`, { name })}
      confirmLabel={t(`end.${wording}.confirm`)}
      danger={ending !== 'completed'}
      busy={isPending}
      disabled={!online}
      error={reasonFault ? null : error?.message}
      outcome={isSuccess && <Outcome label={t(`end.${wording}.done`)} />}
      onConfirm={() => mutate({ params: { id: job.id }, body: { status: ending, reason } })}
      onClose={guard.close}
    >
      {ending !== 'completed' && !isOwnJob(job) && (
        <ReasonField
          isNeeded={!!reasonFault}
          error={reasonFault || null}
          value={reason}
          onChangeText={setReason}
        />
      )}
      {guard.question}
    </ConfirmSheet>
  );
}
