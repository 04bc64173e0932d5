import type { Slot, WhyNoSlots } from '@tradesman/contract/api/availability';
import type { Service } from '@tradesman/contract/api/tradespeople';
import { BOOKABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import type { Position } from '@tradesman/contract/rules/distance';
import { FREE_TIMES_SHOWN } from '@tradesman/contract/rules/profile';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../../data/session';
import { dotted, useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { Columns } from '../../../ui/columns';
import { Loaded } from '../../../ui/loaded';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { RADIUS, space, useColors } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useOfferedSlots } from './use-offered-slots';

interface NextFreeTimesProps {
  service: Service;
  near: Position | undefined;
  onPress: (slot: Slot) => void;
}

export function NextFreeTimes({ service, near, onPress }: NextFreeTimesProps): ReactNode {
  const { t } = useTranslation('tradespeople');
  const formats = useFormats();
  const colors = useColors();
  const now = useNow();
  const free = useOfferedSlots(service.tradespersonId, service.id, near, FREE_TIMES_SHOWN);
  const first = free.data?.slots[0];
  const zoneNote = free.data && first && formats.zoneNote(first.localStart, free.data.timezone);
  return (
    <Section title={t('nextFree')} hint={dotted(service.name, zoneNote)}>
      <Loaded query={free} skeleton={<View style={[styles.shape, { backgroundColor: colors.mutedTint }]} />}>
        {({ slots, whyNone }) =>
          whyNone ? (
            <NoSlots why={whyNone} />
          ) : (
            <Columns align="stretch">
              {slots.map((slot) => (
                <Touchable
                  key={slot.start}
                  onPress={() => onPress(slot)}
                  style={[styles.shape, styles.time, { backgroundColor: colors.primaryTint }]}
                >
                  <Text variant="small" color="primary" align="center">
                    {formats.nearDate(slot.localStart, now)}
                  </Text>
                  <Text variant="strong" color="primary" align="center">
                    {formats.time(slot.localStart)}
                  </Text>
                </Touchable>
              ))}
            </Columns>
          )
        }
      </Loaded>
    </Section>
  );
}

export function NoSlots({ why }: { why: WhyNoSlots }): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'noSlots' });
  const message = t(`why.${why}`, { days: BOOKABLE_DAYS_AHEAD });
  const title = why === 'not_bookable' ? undefined : t('title');
  return <Banner announce tone="waiting" icon={CalendarX} title={title} message={message} />;
}

const styles = StyleSheet.create({
  shape: { minHeight: space(14), borderRadius: RADIUS.control },
  time: { flex: 1, justifyContent: 'center', padding: space(1) },
});
