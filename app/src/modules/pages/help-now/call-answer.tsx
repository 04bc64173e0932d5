import type { Job } from '@tradesman/contract/api/jobs';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useNow } from '../../../data/session';
import { dotted, useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Outcome } from '../../../ui/outcome';
import { Text } from '../../../ui/text';
import { useJustChanged } from '../../../ui/use-just-changed';
import { EndJobSheet } from '../../jobs/end-job-sheet';
import { localExpiryOf } from '../../jobs/quotes/job-stage';
import { useQuoteQuestion } from '../../jobs/quotes/use-quote-question';
import { ArrivalChoice } from './arrival-choice';
import { agreedVisitOf, isOver, lastOfferOf, stateOfCall } from './call-state';

/** What a tradesperson can do about an urgent call, or what has come of it. */
export function CallAnswer({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('helpNow', { keyPrefix: 'call' });
  const formats = useFormats();
  const online = useOnline();
  const { ask, question } = useQuoteQuestion();
  const [declining, setDeclining] = useState(false);
  const state = stateOfCall(job, useNow());
  const isSettling = useJustChanged(state);
  const quote = lastOfferOf(job);
  const name = job.customer.displayName;
  const time = quote?.visits[0] && t('thereBy', { time: formats.time(quote.visits[0].localStart) });

  function content(): ReactNode {
    if (state === 'agreed') {
      const visit = agreedVisitOf([job]);
      return (
        <>
          <Outcome label={dotted(t('accepted'), time)} />
          <Button
            label={t('openJob')}
            onPress={() => router.push(visit ? `/booking/${visit.id}` : `/job/${job.id}`)}
          />
        </>
      );
    }
    if (isOver(state)) return <Outcome tone="muted" icon={X} label={t(`state.${state}`)} />;
    if (state !== 'offered') {
      return (
        <>
          <Banner tone="waiting" message={state !== 'waiting' && t(`state.${state}`)} />
          {job.takesQuotes && <ArrivalChoice job={job} onDecline={() => setDeclining(true)} />}
        </>
      );
    }
    return (
      quote && (
        <>
          <Outcome tone="waiting" icon={Clock} label={dotted(t('offered'), time)} />
          <Text color="muted">{t('awaitAnswer', { name, time: formats.time(localExpiryOf(quote)) })}</Text>
          <Button
            variant="secondary"
            label={t('withdraw')}
            disabled={!online || isSettling}
            onPress={() => ask({ job, quote, answer: 'withdrawn' })}
          />
        </>
      )
    );
  }

  return (
    <>
      {content()}
      {question}
      {declining && <EndJobSheet job={job} ending="declined" onClose={() => setDeclining(false)} />}
    </>
  );
}
