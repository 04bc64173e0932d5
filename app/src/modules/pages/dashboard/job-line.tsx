import type { Booking } from '@tradesman/contract/api/bookings';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormats } from '../../../text/formats';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { SIZE, space, useColors } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { ActionButton } from '../../jobs/bookings/action-button';
import { AwaitingYou } from '../../jobs/bookings/awaiting-you';
import { StatusOutcome } from '../../jobs/bookings/status-badge';
import { useBookingActions } from '../../jobs/bookings/use-booking-actions';
import { useBookingWords } from '../../jobs/bookings/use-booking-words';
import { entryStyles } from '../../jobs/week/item-card';
import { TimedLine } from '../../jobs/week/timed-line';
import { useSayJob } from '../../jobs/week/use-say-job';
import { ArrivalBadges } from '../../jobs/working-day/arrival';
import { CorrectTimesOffer, useCorrections } from '../../jobs/working-day/correct-times-offer';
import { LeaveBadge } from '../../jobs/working-day/leave-badge';
import { OnMyWayButton } from '../../jobs/working-day/on-my-way-button';
import { AfterWorkRows } from '../booking-detail/after-work';

// Below this, in points at normal text size, a button beside the job would squeeze its name.
const SIDE_BY_SIDE_FROM = 360;

/** A job that does not lead the Dashboard, with its one step forward. */
export function JobLine({ job, isNext }: { job: Booking; isNext: boolean }): ReactNode {
  const { t } = useTranslation('actions');
  const formats = useFormats();
  const colors = useColors();
  const { when } = useBookingWords(job);
  const { title, detail } = useSayJob()(job);
  const { width, fontScale } = useWindowDimensions();
  const { open, isSettling, question } = useBookingActions(job);
  const corrections = useCorrections(job);
  const isNarrow = width / fontScale < SIDE_BY_SIDE_FROM;

  const look = { booking: job, small: true, inList: true };
  const undo = open.start_undone ?? open.completion_undone;
  const forward =
    isSettling || !isActive(job.status) ? (
      <StatusOutcome booking={job} small />
    ) : (
      <ActionButton
        {...look}
        action={open.started ?? open.completed}
        variant={open.started ? 'secondary' : 'primary'}
      />
    );
  return (
    <Stack gap={2}>
      <TimedLine times={[job.localStart, job.localEnd].map(formats.time)}>
        <Stack
          gap={2}
          style={[entryStyles.box, styles.box, { backgroundColor: colors.card, borderColor: colors.line }]}
        >
          <Row align="start">
            <Touchable
              aria-label={[when, title, detail].join(', ')}
              onPress={() => router.push(`/booking/${job.id}`)}
              style={styles.name}
            >
              <Text variant="strong">{title}</Text>
              <Text variant="small" color="muted" numberOfLines={2}>
                {detail}
              </Text>
            </Touchable>
            {!isNarrow && forward}
          </Row>
          {(isNarrow || isSettling || isNext || undo) && (
            <Row wrap justify="end" style={styles.buttons}>
              {isNext && !isNarrow && (
                <Stack grow>
                  <LeaveBadge job={job} />
                </Stack>
              )}
              {isNext && !isSettling && <OnMyWayButton {...look} />}
              <ActionButton {...look} action={undo} label={t('undo')} variant="quiet" />
              {isNarrow && forward}
            </Row>
          )}
          {isNext && isNarrow && <LeaveBadge job={job} />}
          <ArrivalBadges booking={job} />
          <AwaitingYou booking={job} />
          <AfterWorkRows booking={job} />
          {question}
        </Stack>
      </TimedLine>
      <CorrectTimesOffer booking={job} {...corrections} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: space(2), paddingEnd: space(2) },
  name: { flex: 1, minHeight: SIZE.touch, justifyContent: 'center' },
  buttons: { minHeight: SIZE.touch },
});
