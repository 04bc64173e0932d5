import type { BestTime, BestTimes } from '@tradesman/contract/api/diary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../data/session';
import { dotted, useFormats } from '../../text/formats';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Loaded, type QueryState } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADIUS, space, useColors } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const SHORT_DETOUR_MINUTES = 15;

interface BestTimeListProps {
  query: QueryState<BestTimes>;
  value: BestTime | undefined;
  onChange: (time: BestTime) => void;
}

export function BestTimeList({ query, value, onChange }: BestTimeListProps): ReactNode {
  const { t } = useTranslation('ownJobs', { keyPrefix: 'best' });
  return (
    <Loaded query={query}>
      {({ items, assumesHours, assumedKmh }) => {
        if (items.length === 0) return <Banner tone="muted" message={t('none')} />;
        const assumed = [
          assumesHours && t('assumesHours'),
          assumedKmh && t('assumesSpeed', { kmh: assumedKmh }),
        ].filter(Boolean);
        return (
          <>
            <Stack gap={2} role="radiogroup" aria-label={t('title')}>
              {items.map((time) => (
                <BestTimeCard
                  key={time.start}
                  time={time}
                  checked={time === value}
                  onPress={() => onChange(time)}
                />
              ))}
            </Stack>
            {assumed.length > 0 && (
              <Text variant="small" color="muted">
                {assumed.join(' ')}
              </Text>
            )}
          </>
        );
      }}
    </Loaded>
  );
}

function BestTimeCard({
  time,
  checked,
  onPress,
}: {
  time: BestTime;
  checked: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('ownJobs', { keyPrefix: 'best' });
  const formats = useFormats();
  const colors = useColors();
  const now = useNow();
  const { localStart, soonest, addedMinutes, previous, next } = time;

  function reason(): string | undefined {
    const away = (minutes: number): string =>
      minutes === 0 ? t('closeBy') : t('away', { time: formats.duration(minutes) });
    if (previous && next)
      return previous.place === next.place
        ? t('betweenTwo', next)
        : t('between', { one: previous.place, other: next.place });
    if (previous) return t('after', { place: previous.place, away: away(previous.minutesAway) });
    if (next) return t('before', { place: next.place, away: away(next.minutesAway) });
    return addedMinutes === null ? undefined : t('firstTrip');
  }

  const why = dotted(soonest && t('soonest'), reason());
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={[
        styles.card,
        checked && styles.checked,
        {
          backgroundColor: colors[checked ? 'primaryTint' : 'card'],
          borderColor: colors[checked ? 'primary' : 'line'],
        },
      ]}
    >
      <Row wrap gap={1} justify="between">
        <Text variant="strong">{`${formats.nearDate(localStart, now)}, ${formats.time(localStart)}`}</Text>
        {addedMinutes !== null && (
          <Badge
            tone={addedMinutes <= SHORT_DETOUR_MINUTES ? 'good' : 'waiting'}
            label={
              addedMinutes === 0 ? t('noDriving') : t('driving', { time: formats.duration(addedMinutes) })
            }
          />
        )}
      </Row>
      {!!why && (
        <Text variant="small" color="muted">
          {why}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, paddingHorizontal: space(4), paddingVertical: space(3) },
  // The thicker edge takes its room from the padding, so that nothing moves.
  checked: { borderWidth: 2, paddingHorizontal: space(4) - 1, paddingVertical: space(3) - 1 },
});
