import type { Booking } from '@tradesman/contract/api/bookings';
import type { Job } from '@tradesman/contract/api/jobs';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { personAtTheDoor } from '@tradesman/contract/rules/whom-to-call';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithClientPhone } from '../../../data/clients';
import { useJobLink, useReplaceJobLink } from '../../../data/job-links';
import { jobIdOf } from '../../../data/jobs';
import { Button } from '../../../ui/button';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { Loaded } from '../../../ui/loaded';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { ReadyText } from './ready-text';
import { useTextAbout } from './use-text-about';

interface LinkSheetProps {
  job: Booking | Job;
  /** Goes with the link, in place of the job's latest news. */
  message?: string;
  onClose: () => void;
}

export function LinkSheet({ job, message, onClose }: LinkSheetProps): ReactNode {
  const { t } = useTranslation('door', { keyPrefix: 'link' });
  const jobId = jobIdOf(job);
  const link = useJobLink(jobId);
  const news = useTextAbout(job);
  const text = message ?? news;
  const [replacing, setReplacing] = useState(false);
  const { displayName: name, phone } = useWithClientPhone(job).customer;
  const to = isOwnJob(job) ? { name, phone } : personAtTheDoor(job);
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Text color="muted">{isOwnJob(job) ? t('showsClient', { name }) : t('shows')}</Text>
      <Loaded query={link} skeleton={<ReadyText to={to} text={text} busy />}>
        {({ url }) => <ReadyText key={url} to={to} text={text} url={url} />}
      </Loaded>
      <Button
        variant="quietDanger"
        label={t('replace')}
        disabled={!link.data}
        onPress={() => setReplacing(true)}
      />
      {replacing && <ReplaceSheet jobId={jobId} onClose={() => setReplacing(false)} />}
    </Sheet>
  );
}

function ReplaceSheet({ jobId, onClose }: { jobId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation('door', { keyPrefix: 'link' });
  const replace = useReplaceJobLink();

  function onSuccess(): void {
    showToast('success', t('replaced'));
    onClose();
  }

  return (
    <ConfirmSheet
      danger
      title={t('replaceTitle')}
      message={t('replaceMessage')}
      confirmLabel={t('replaceConfirm')}
      busy={replace.isPending}
      error={replace.error?.message}
      onConfirm={() => replace.mutate({ params: { id: jobId } }, { onSuccess })}
      onClose={onClose}
    />
  );
}
