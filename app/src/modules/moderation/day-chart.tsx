import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../text/formats';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/tokens';

interface DayChartProps {
  title: string;
  /** The figure for the whole period. */
  total: number | null;
  note: string;
  /** Oldest first. A day has no value when there was nothing to measure. */
  days: { date: string; value: number | null }[];
  /** The top of the scale. Defaults to the highest value. */
  top?: number;
  format: (value: number) => string;
}

/** A bar for each day. The same figures can be had as a list, for screen readers and for exact values. */
export function DayChart({ title, total, note, days, format, ...scale }: DayChartProps): ReactNode {
  const { t } = useTranslation('monitoring');
  const { shortDate } = useFormats();
  const colors = useColors();
  const [listed, setListed] = useState(false);
  const top = scale.top ?? Math.max(1, ...days.map(({ value }) => value ?? 0));
  const say = (value: number | null): string => (value === null ? t('charts.noFigure') : format(value));
  const ends = [...days.slice(0, 1), ...days.slice(-1)];
  return (
    <Card label={title}>
      <Stack gap={0}>
        <Text variant="heading">{title}</Text>
        <Text variant="title" level="none">
          {say(total)}
        </Text>
        <Text variant="small" color="muted">
          {note}
        </Text>
      </Stack>
      <Stack gap={1} accessible role="img" aria-label={t('charts.picture', { title })}>
        <Text variant="small" color="muted">
          {format(top)}
        </Text>
        <Row
          gap={0.5}
          align="end"
          style={[styles.plot, { borderColor: colors.line, borderBottomColor: colors.strongOutline }]}
        >
          {days.map(({ date, value }) => (
            <View
              key={date}
              style={[
                styles.bar,
                { height: `${(100 * (value ?? 0)) / top}%`, backgroundColor: colors.primary },
              ]}
            />
          ))}
        </Row>
        <Row justify="between">
          {ends.map(({ date }) => (
            <Text key={date} variant="small" color="muted">
              {shortDate(date)}
            </Text>
          ))}
        </Row>
      </Stack>
      <Button
        variant="quiet"
        label={t(listed ? 'charts.hideDays' : 'charts.showDays')}
        onPress={() => setListed(!listed)}
      />
      {listed && (
        <Stack gap={2} role="list">
          {[...days].reverse().map(({ date, value }) => (
            <Row key={date} justify="between" accessible role="listitem">
              <Text color="muted">{shortDate(date)}</Text>
              <Text variant="strong">{say(value)}</Text>
            </Row>
          ))}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: space(22), borderTopWidth: 1, borderBottomWidth: 1 },
  bar: { flex: 1, borderTopLeftRadius: space(1), borderTopRightRadius: space(1) },
});
