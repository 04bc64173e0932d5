import type { Job } from '@tradesman/contract/api/jobs';
import { isUrgentCall } from '@tradesman/contract/rules/enquiries';
import { sayRates } from '@tradesman/contract/text/rates';
import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJob, useJobList } from '../../../data/jobs';
import { useSteadyList } from '../../../data/use-steady-list';
import { dotted, useFormats } from '../../../text/formats';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { itemsOf } from '../../../ui/paged-list';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { headlineOf } from '../../jobs/quotes/job-stage';
import { CallAnswer } from './call-answer';

/** For the top of the Dashboard. A call that ends keeps its place, and shows how it ended. */
export function UrgentCalls(): ReactNode {
  const calls = itemsOf(useSteadyList(useJobList('open')).data).filter(isUrgentCall);
  return calls.map((call) => <UrgentCall key={call.id} listed={call} />);
}

function UrgentCall({ listed }: { listed: Job }): ReactNode {
  const { t } = useTranslation('helpNow');
  const formats = useFormats();
  const job = useJob(listed.id).data ?? listed;
  const { customer, area, distanceKm, urgentRates } = job;
  return (
    <Card label={t('call.title')}>
      <Touchable onPress={() => router.push(`/job/${job.id}`)}>
        <Stack gap={1.5}>
          <Badge
            tone="danger"
            icon={Siren}
            label={dotted(t('call.title'), formats.time(job.localCreatedAt))}
          />
          <Text variant="heading" level="none" numberOfLines={3}>
            {headlineOf(job)}
          </Text>
          <Text variant="small" color="muted">
            {dotted(customer.displayName, area, distanceKm !== null && formats.distance(distanceKm))}
            {urgentRates && `\n${sayRates(urgentRates, formats)}`}
          </Text>
        </Stack>
      </Touchable>
      <CallAnswer job={job} />
    </Card>
  );
}
