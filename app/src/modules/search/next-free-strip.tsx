import type { SearchResult } from '@tradesman/contract/api/search';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../data/session';
import { useFormats } from '../../text/formats';
import { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { RADIUS, SIZE, useColors } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export function NextFreeStrip({ result, onPress }: { result: SearchResult; onPress: () => void }): ReactNode {
  const { localNextFreeSlot: start, timezone, displayName } = result;
  const { t } = useTranslation('search');
  const formats = useFormats();
  const colors = useColors();
  const now = useNow();
  if (!start) return <Banner tone="muted" icon={CalendarX} message={t('result.noSlot')} />;

  const zone = formats.zoneNote(start, timezone);
  const when = formats.dateAndTime(start, now) + (zone ? ` (${zone})` : '');
  return (
    <Touchable accessibilityHint={t('result.book', { name: displayName })} onPress={onPress}>
      <Row gap={2} padX={3} padY={1} style={[styles.strip, { backgroundColor: colors.primaryTint }]}>
        <Icon icon={CalendarCheck} color="primary" />
        <Text variant="small" color="primary" grow>
          {t('result.nextFree')}{' '}
          <Text variant="smallStrong" color="primary">
            {when}
          </Text>
        </Text>
        <Icon icon={ChevronRight} color="primary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: SIZE.touch, borderRadius: RADIUS.control },
});
