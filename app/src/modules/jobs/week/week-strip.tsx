import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../../text/formats';
import { weekdayOf } from '../../../ui/month-days';
import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { RADIUS, SIZE, space, useColors } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import type { Agenda } from './agenda';

// Seven days share a phone's width.
const LARGEST_TEXT = 1.5;

interface WeekStripProps {
  days: Pick<Agenda, 'date' | 'hours' | 'bookings' | 'load'>[];
  today: string;
  selected: string;
  onSelect: (date: string) => void;
}

/** Each day with how full it is, and a dot if a request waits on it. */
export function WeekStrip({ days, today, selected, onSelect }: WeekStripProps): ReactNode {
  const { t } = useTranslation(['week', 'day']);
  const formats = useFormats();
  const colors = useColors();
  return (
    <Row gap={0} role="tablist" aria-label={t('days')} style={styles.strip}>
      {days.map(({ date, hours, bookings, load }) => {
        const isSelected = date === selected;
        const requests = bookings.filter(({ status }) => status === 'requested').length;
        const jobs = bookings.length - requests;
        const spoken = [
          formats.longDate(date),
          date === today && t('today'),
          jobs > 0 && t('jobs', { count: jobs }),
          requests > 0 && t('day:requests', { count: requests }),
        ];
        const ink = colors[isSelected ? 'onPrimary' : 'primary'];
        return (
          <Touchable
            key={weekdayOf(date)}
            role="tab"
            aria-selected={isSelected}
            aria-label={spoken.filter(Boolean).join(', ')}
            onPress={() => onSelect(date)}
            style={[
              styles.day,
              date === today && { backgroundColor: colors.primaryTint },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <Text
              variant="small"
              color={isSelected ? 'onPrimary' : 'muted'}
              maxFontSizeMultiplier={LARGEST_TEXT}
            >
              {formats.weekdayName(weekdayOf(date), 'narrow')}
            </Text>
            <Text
              variant="strong"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={LARGEST_TEXT}
            >
              {Number(date.slice(8))}
            </Text>
            <View style={styles.bar}>
              {hours.length > 0 && <View style={[styles.track, { backgroundColor: ink }]} />}
              <View style={[styles.load, { width: `${load * 100}%`, backgroundColor: ink }]} />
            </View>
            {requests > 0 && (
              <View style={[styles.dot, { backgroundColor: colors.star, borderColor: colors.starEdge }]} />
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // On the smallest phones it reaches into the screen's margins, so that each day is wide enough for a thumb.
  strip: { width: '100%', minWidth: 7 * SIZE.touch, alignSelf: 'center' },
  day: { flex: 1, alignItems: 'center', paddingVertical: space(2), borderRadius: RADIUS.control },
  bar: {
    width: space(6),
    height: space(1),
    marginTop: space(1),
    overflow: 'hidden',
    borderRadius: RADIUS.round,
  },
  track: { position: 'absolute', width: '100%', height: '100%', opacity: 0.2 },
  load: { height: '100%', borderRadius: RADIUS.round },
  dot: {
    position: 'absolute',
    top: space(1.5),
    end: space(1.5),
    width: space(2),
    height: space(2),
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
});
