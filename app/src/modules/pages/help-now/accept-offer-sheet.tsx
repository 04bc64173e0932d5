import { quotesApi } from '@tradesman/contract/api/quotes';
import { MINUTE, minutesBetween } from '@tradesman/contract/rules/durations';
import { TIME_TO_ACCEPT } from '@tradesman/contract/rules/enquiries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../../data/client';
import { useOnline } from '../../../data/connection';
import { useJobChange } from '../../../data/jobs';
import { useNow } from '../../../data/session';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { Outcome } from '../../../ui/outcome';
import { Text } from '../../../ui/text';
import type { QuoteProps } from '../../jobs/quotes/quote-terms';
import { OfferTerms } from './offer-terms';

export function AcceptOfferSheet({ job, quote, onClose }: QuoteProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('helpNow', { keyPrefix: 'accept' });
  const online = useOnline();
  const minutes = Math.floor(minutesBetween(quote.createdAt, useNow()));
  const { mutate, error, isPending, isSuccess } = useJobChange(quotesApi.answer, {
    jobId: job.id,
    hasWorked: ({ quotes }) => quotes.some(({ id, status }) => id === quote.id && status === 'accepted'),
  });
  const name = job.tradesperson.displayName;
  const refusal = error?.message;
  const hasGone = failedWith(error, 'slot_taken', 'wrong_status');
  return (
    <ConfirmSheet
      title={t('title', { name })}
      confirmLabel={t('confirm')}
      busy={isPending}
      disabled={!online || hasGone}
      error={hasGone ? t('gone') : refusal}
      outcome={isSuccess && <Outcome label={t('done')} />}
      onConfirm={() => mutate({ params: { id: quote.id }, body: { status: 'accepted' } })}
      onClose={onClose}
    >
      <Card>
        <OfferTerms job={job} quote={quote} />
      </Card>
      <Banner tone="waiting" message={minutes * MINUTE > TIME_TO_ACCEPT && t('mayBeLater', { minutes })} />
      <Text color="muted">{t('consequences')}</Text>
    </ConfirmSheet>
  );
}
