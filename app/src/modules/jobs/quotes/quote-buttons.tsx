import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useUser } from '../../../data/session';
import { Button } from '../../../ui/button';
import { ButtonPair } from '../../../ui/button-pair';
import { Outcome } from '../../../ui/outcome';
import { Stack } from '../../../ui/stack';
import type { Action } from '../bookings/action-button';
import { hasPrice } from './job-stage';
import type { QuoteProps } from './quote-terms';
import type { Ask } from './use-quote-question';
import { countDays, useQuoteWords } from './use-quote-words';

/** What the user can do about an open quote. */
export function QuoteButtons({ job, quote, ask }: QuoteProps & { ask: Ask }): ReactNode {
  const { t } = useTranslation('quotes');
  const { role } = useUser();
  const online = useOnline();
  const { terms } = useQuoteWords()(quote);
  const asking = (answer: Parameters<Ask>[0]['answer'], label: string): Action & { spokenLabel: string } => ({
    label,
    spokenLabel: `${label}, ${terms}`,
    disabled: !online,
    onPress: () => ask({ job, quote, answer }),
  });

  if (role === 'tradesperson') {
    const needsDates = quote.datesTaken || quote.newDatesAsked;
    return (
      <Stack gap={2}>
        {isOwnJob(job) && <Button {...asking('accepted', t('record.action'))} />}
        <ButtonPair lesser={asking('withdrawn', t('withdrawn.action'))}>
          <Button
            grow
            variant={needsDates ? 'primary' : 'secondary'}
            label={t(needsDates ? 'changeDates' : 'revise')}
            onPress={() => router.push(`/pro/${hasPrice(quote) ? 'quote' : 'offer'}/${job.id}`)}
          />
        </ButtonPair>
      </Stack>
    );
  }

  const count = countDays(quote);
  const onward = quote.datesTaken
    ? asking('newDates', t('newDates.action'))
    : asking('accepted', count > 0 ? t('accepted.andBook', { count }) : t('accepted.action'));
  return (
    <ButtonPair lesser={asking('declined', t('declined.action'))}>
      {quote.datesTaken && quote.newDatesAsked ? (
        <Stack grow>
          <Outcome silent tone="waiting" icon={Clock} label={t('newDates.done')} />
        </Stack>
      ) : (
        <Button grow {...onward} />
      )}
    </ButtonPair>
  );
}
