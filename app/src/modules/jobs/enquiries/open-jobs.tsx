import { isUrgentCall } from '@tradesman/contract/rules/enquiries';
import type { Trade } from '@tradesman/contract/rules/trades';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobList } from '../../../data/jobs';
import { useUser } from '../../../data/session';
import { Button } from '../../../ui/button';
import { MoreButton } from '../../../ui/more-button';
import { itemsOf } from '../../../ui/paged-list';
import { Section } from '../../../ui/section';
import { EnquiryCard, groupJobs } from './enquiry-card';

// More would push the bookings below them out of sight.
const SHOWN_AT_FIRST = 3;

/** Enquiries and quotes that are not settled yet. Those that wait for the user come first. */
export function OpenJobs({
  trade,
  withoutUrgentCalls,
}: {
  trade?: Trade;
  withoutUrgentCalls?: boolean;
}): ReactNode {
  const { t } = useTranslation('enquiries', { keyPrefix: 'list' });
  const { role } = useUser();
  const query = useJobList('open');
  const [showsAll, setShowsAll] = useState(false);
  const jobs = itemsOf(query.data)
    .filter(({ trades }) => !trade || trades.includes(trade))
    .filter((job) => !withoutUrgentCalls || !isUrgentCall(job));
  const groups = groupJobs(jobs, role).sort((a, b) => Number(b.isYourTurn) - Number(a.isYourTurn));
  if (groups.length === 0) return null;

  const shown = showsAll ? groups : groups.slice(0, SHOWN_AT_FIRST);
  const hidden = groups.length - shown.length;
  return (
    <Section title={t('open')}>
      {shown.map((group) => (
        <EnquiryCard key={group.id} group={group} />
      ))}
      {hidden > 0 ? (
        <Button small variant="quiet" label={t('more', { hidden })} onPress={() => setShowsAll(true)} />
      ) : (
        <MoreButton query={query} />
      )}
    </Section>
  );
}
