import type { Job } from '@tradesman/contract/api/jobs';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { LinkSheet } from './link-sheet';

/** An own client learns of an open quote only through their link. For any other job it draws nothing. */
export function SendQuoteOffer({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('door', { keyPrefix: 'link' });
  const [sending, setSending] = useState(false);
  if (!isOwnJob(job) || job.quotes.every(({ status }) => status !== 'open')) return null;
  return (
    <>
      <Banner
        icon={Share2}
        message={t('answersThere', { name: job.customer.displayName })}
        trailing={<Button small variant="quiet" label={t('send')} onPress={() => setSending(true)} />}
      />
      {sending && <LinkSheet job={job} onClose={() => setSending(false)} />}
    </>
  );
}
