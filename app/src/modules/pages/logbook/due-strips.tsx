import type { DueJob } from '@tradesman/contract/api/logbook';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../../data/connection';
import { useNow } from '../../../data/session';
import type { Pages } from '../../../data/use-endpoint';
import { onDeviceClock } from '../../../text/device-clock';
import { dotted } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Columns } from '../../../ui/columns';
import { Icon } from '../../../ui/icon';
import { monthOf } from '../../../ui/month-days';
import { MoreButton } from '../../../ui/more-button';
import { itemsOf } from '../../../ui/paged-list';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { RADIUS, SIZE, space, useColors } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useSayMonth } from '../../work-records/use-say-month';

export function DueStrips({
  query,
  namesAddress,
}: {
  query: Pages<DueJob>;
  namesAddress: boolean;
}): ReactNode {
  const { t } = useTranslation('logbook');
  const jobs = itemsOf(query.data);
  if (jobs.length === 0) return null;
  return (
    <Stack gap={2}>
      {jobs.map((job) => (
        <DueStrip key={job.id} job={job} whose={namesAddress ? job.addressLabel : job.clientName} />
      ))}
      <MoreButton query={query} label={t('moreDue')} />
    </Stack>
  );
}

/** Its words open the earlier job, where the reminder can be turned off. */
function DueStrip({ job, whose }: { job: DueJob; whose: string | null }): ReactNode {
  const { t } = useTranslation('logbook');
  const colors = useColors();
  const now = useNow();
  const online = useOnline();
  const { bookingId, title, date, clientName } = job;
  const isPast = monthOf(date) < monthOf(onDeviceClock(now));
  const due = t(isPast ? 'wasDueIn' : 'dueIn', { month: useSayMonth(date) });
  const label = clientName ? t('addJob') : t('bookAgain');
  return (
    <Columns gap={1} style={[styles.strip, { backgroundColor: colors.primaryTint }]}>
      <Touchable style={styles.words} onPress={() => router.push(`/booking/${bookingId}`)}>
        <Icon icon={BellRing} color="primary" />
        <Text variant="small" color="primary" grow>
          <Text variant="smallStrong" color="primary">
            {title}
          </Text>{' '}
          {dotted(due, whose)}
        </Text>
      </Touchable>
      <Button
        small
        variant="quiet"
        label={label}
        spokenLabel={`${label}, ${dotted(title, whose)}`}
        disabled={!online}
        onPress={() => router.push(`/again/${bookingId}`)}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: RADIUS.control, paddingStart: space(3), paddingEnd: space(1) },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    minHeight: SIZE.touch,
    paddingVertical: space(1),
  },
});
