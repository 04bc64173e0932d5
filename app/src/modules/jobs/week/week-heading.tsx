import { addDays } from '@tradesman/contract/text/local-time';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dotted, useFormats } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { startOfWeek } from '../../../ui/month-days';
import { MonthGrid } from '../../../ui/month-grid';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { SIZE, space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useOwnZoneNote } from '../../diary/use-zone-note';

const DAYS_EITHER_WAY = 2 * 365;

interface WeekHeadingProps {
  date: string;
  today: string;
  onChange: (date: string) => void;
}

/** Names the week, and leads to the others. */
export function WeekHeading({ date, today, onChange }: WeekHeadingProps): ReactNode {
  const { t } = useTranslation('week');
  const formats = useFormats();
  const [picking, setPicking] = useState(false);
  const first = startOfWeek(date, formats.firstWeekday);
  const thisWeek = startOfWeek(today, formats.firstWeekday);
  const title = formats.dateRange(first, addDays(first, 6));
  const year = date.slice(0, 4);
  const note = dotted(!today.startsWith(year) && year, useOwnZoneNote());

  function turn(days: number): void {
    const start = addDays(first, days);
    onChange(start === thisWeek ? today : start);
  }

  return (
    <Row gap={0} style={styles.heading}>
      <Touchable
        aria-label={`${dotted(title, note)}, ${t('goToDate')}`}
        onPress={() => setPicking(true)}
        style={styles.title}
      >
        <Row gap={1}>
          <Text variant="heading" level="none" aria-live="polite">
            {title}
          </Text>
          <Icon icon={ChevronDown} />
        </Row>
        {!!note && (
          <Text variant="small" color="muted">
            {note}
          </Text>
        )}
      </Touchable>
      {first !== thisWeek && (
        <Button small variant="quiet" label={t('today')} onPress={() => onChange(today)} />
      )}
      <IconButton icon={ChevronLeft} label={t('previous')} onPress={() => turn(-7)} />
      <IconButton icon={ChevronRight} label={t('next')} onPress={() => turn(7)} />
      {picking && (
        <Sheet title={t('goToDate')} onClose={() => setPicking(false)}>
          <MonthGrid
            min={addDays(today, -DAYS_EITHER_WAY)}
            max={addDays(today, DAYS_EITHER_WAY)}
            selected={date}
            onSelect={(chosen) => {
              setPicking(false);
              onChange(chosen);
            }}
          />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginEnd: -space(2.5) },
  title: { flex: 1, justifyContent: 'center', minHeight: SIZE.touch },
});
