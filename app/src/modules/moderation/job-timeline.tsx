import type { TimelineEntry } from '@tradesman/contract/api/problems';
import { UNNAMED } from '@tradesman/contract/text/account-names';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobTimeline } from '../../data/problems';
import { dotted, useFormats } from '../../text/formats';
import { ListRow } from '../../ui/list-row';
import { Loaded } from '../../ui/loaded';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { stepKindOf, StepList, type Step } from '../jobs/bookings/step-list';
import { PROBLEM_STEP_KINDS } from '../problems/problem-steps';

export function JobTimelineRow({ problemId }: { problemId: string }): ReactNode {
  const { t } = useTranslation('problems');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow strong icon={ListOrdered} title={t('operator.timeline')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet tall title={t('operator.timeline')} onClose={() => setOpen(false)}>
          <JobTimeline problemId={problemId} />
        </Sheet>
      )}
    </>
  );
}

function JobTimeline({ problemId }: { problemId: string }): ReactNode {
  const { t } = useTranslation(['problems', 'actions', 'quotes']);
  const { language, money, dateAndTime, dateWithYear, time } = useFormats();

  function stepOf(entry: TimelineEntry): Step {
    const who = entry.by ? UNNAMED[entry.by][language] : undefined;
    switch (entry.about) {
      case 'problem':
        return { kind: PROBLEM_STEP_KINDS[entry.kind], label: t(`step.${entry.kind}`), who };
      case 'visit':
        return {
          kind: stepKindOf(entry),
          label: t(`actions:step.${entry.kind}`),
          who: dotted(who, t('operator.visit', { when: dateAndTime(entry.localStart) }), entry.reason),
        };
      case 'quote':
      case 'offer':
        return {
          kind: entry.status === 'open' || entry.status === 'accepted' ? 'agreed' : 'undone',
          label: entry.about === 'quote' ? t('quotes:kind.quote') : t('quotes:kind.visits', { count: 1 }),
          who: dotted(
            entry.status === 'open' ? t('operator.sent') : t(`quotes:status.${entry.status}`),
            entry.about === 'quote' && money(entry.amount, entry.currency),
            entry.localStart && dateAndTime(entry.localStart),
            ...entry.words,
          ),
        };
      default:
        return {
          kind: entry.about === 'credit_note' ? 'undone' : 'agreed',
          label: t(`operator.papers.${entry.about}`, { number: entry.number }),
          who: money(entry.amount, entry.currency),
        };
    }
  }
  const timed = (entry: TimelineEntry): Step => ({
    ...stepOf(entry),
    time: `${dateWithYear(entry.localAt)}, ${time(entry.localAt)}`,
  });
  return (
    <Loaded query={useJobTimeline(problemId)}>
      {({ title, description, items }) => (
        <Section title={title} hint={description}>
          <StepList label={t('operator.timeline')} steps={items.map(timed)} />
        </Section>
      )}
    </Loaded>
  );
}
