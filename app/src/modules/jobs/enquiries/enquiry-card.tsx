import type { Job } from '@tradesman/contract/api/jobs';
import type { Role } from '@tradesman/contract/rules/roles';
import { otherParty } from '@tradesman/contract/rules/transitions';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow, useUser } from '../../../data/session';
import { dotted, useFormats } from '../../../text/formats';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useCramped } from '../../../ui/use-cramped';
import { PersonAvatar } from '../../photos/person-avatar';
import { headlineOf, openQuotesOf, stageOf, type Stage } from '../quotes/job-stage';
import { useQuoteWords } from '../quotes/use-quote-words';
import { UnreadBadge } from '../unread-badge';

/** One job, or for a customer all those of one enquiry. `lead` is the one that a press opens. */
export interface JobGroup {
  id: string;
  jobs: Job[];
  lead: Job;
  isYourTurn: boolean;
}

const TURNS: Record<Role, Stage[]> = {
  customer: ['quoted', 'visitOffered'],
  tradesperson: ['waiting', 'newDates', 'awaitsDates'],
};

export function groupJobs(jobs: Job[], role: Role): JobGroup[] {
  const groups = new Map<string, JobGroup>();
  for (const job of jobs) {
    const id = job.enquiry?.id ?? job.id;
    const group = groups.get(id) ?? { id, jobs: [], lead: job, isYourTurn: false };
    const isYourTurn = TURNS[role].includes(stageOf(job)) || job.quotes.some(({ datesTaken }) => datesTaken);
    // The list has the latest first, and a card has its people in the order in which they were asked.
    groups.set(id, {
      ...group,
      jobs: [job, ...group.jobs],
      ...((isYourTurn || !group.isYourTurn) && { lead: job, isYourTurn }),
    });
  }
  return [...groups.values()];
}

export function EnquiryCard({ group: { jobs, lead, isYourTurn } }: { group: JobGroup }): ReactNode {
  const { t } = useTranslation('enquiries');
  const formats = useFormats();
  const now = useNow();
  const { enquiry, addressLabel, area, localCreatedAt } = lead;
  const isUrgent = enquiry?.urgent && enquiry.status === 'open';
  return (
    <Card onPress={() => router.push(`/job/${lead.id}`)}>
      <Stack gap={1}>
        <Row wrap justify="between">
          <Text variant="heading" level="none" numberOfLines={2}>
            {headlineOf(lead)}
          </Text>
          {isUrgent && <Badge tone="danger" icon={Siren} label={t('list.urgent')} />}
          {!isUrgent && isYourTurn && <Badge tone="waiting" icon={Clock} label={t('list.toAnswer')} />}
        </Row>
        <Text variant="small" color="muted">
          {dotted(
            enquiry && t('list.asked', { when: formats.dateAndTime(localCreatedAt, now) }),
            addressLabel ?? area,
          )}
        </Text>
      </Stack>
      {jobs.map((job) => (
        <Party key={job.id} job={job} />
      ))}
    </Card>
  );
}

function Party({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('enquiries');
  const say = useQuoteWords();
  const { displayName, photoUrl } = job[otherParty(useUser().role)];
  const [quote] = openQuotesOf(job);
  const stage = stageOf(job);
  const isCramped = useCramped();
  const total = quote && <Text variant="strong">{say(quote).total}</Text>;
  return (
    <Row gap={3}>
      <PersonAvatar name={displayName} photoUrl={photoUrl} size="small" />
      <Stack gap={0} grow>
        <Text variant="strong">{displayName}</Text>
        <Text variant="small" color="muted">
          {dotted(quote?.adds && say(quote).kind, t(`stage.${stage}`))}
        </Text>
        {isCramped && total}
        <UnreadBadge count={job.unreadMessages} />
      </Stack>
      {!isCramped && total}
    </Row>
  );
}
