import type { SearchResult } from '@tradesman/contract/api/search';
import type { Position } from '@tradesman/contract/rules/distance';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dotted, useFormats } from '../../text/formats';
import { Card } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { StarIcon } from '../../ui/stars';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { OnCallLine } from '../people/on-call-line';
import { ServicePrice } from '../people/service-rows';
import { PersonAvatar } from '../photos/person-avatar';
import { NextFreeStrip } from './next-free-strip';

/** With the position that was searched near, for the profile to measure from. */
interface ResultCardProps extends Partial<Position> {
  result: SearchResult;
  /** The start of the job's description. */
  description?: string;
  /** Takes the place of opening the profile or the calendar. */
  onPress?: () => void;
}

export const ResultCard = memo(function ResultCard({
  result,
  lat,
  lon,
  description,
  onPress,
}: ResultCardProps): ReactNode {
  const { id, displayName, photoUrl, ratingAvg, ratingCount, checked, service } = result;
  const { t } = useTranslation(['search', 'tradespeople']);
  const formats = useFormats();
  const trades = formats.trades(result.trades);
  const distance = formats.distance(result.distanceKm);
  const rating = ratingAvg === null ? undefined : formats.rating(ratingAvg);
  const spokenRating = rating ? t('result.rated', { rating, count: ratingCount }) : t('result.new');
  const offer = dotted(service.name, formats.duration(service.durationMinutes));
  const price =
    service.priceFrom !== null &&
    `${t('tradespeople:from')} ${formats.money(service.priceFrom, service.currency)}`;
  const spoken = [displayName, checked && t('result.checked'), trades, offer, price, spokenRating, distance];

  const wishes = { id, serviceId: service.id, description };
  const openProfile = (): void =>
    router.push({ pathname: '/tradesperson/[id]', params: { lat, lon, ...wishes } });
  const openCalendar = (): void =>
    router.push({ pathname: '/book/[id]', params: { ...wishes, start: result.nextFreeSlot } });

  return (
    <Card>
      <Touchable
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={onPress ?? openProfile}
        style={styles.toCardEdges}
      >
        <Columns gap={3}>
          <PersonAvatar name={displayName} photoUrl={photoUrl} size="medium" />
          <Stack gap={0.5} grow>
            <Row gap={1}>
              <Text variant="heading" level="none" numberOfLines={2}>
                {displayName}
              </Text>
              {checked && <Icon icon={BadgeCheck} color="primary" />}
            </Row>
            <Text variant="small" color="muted">
              {trades}
            </Text>
            <Row gap={1}>
              {!!rating && <StarIcon />}
              <Text variant="small" color="muted">
                <Text variant="smallStrong">{rating ?? t('result.new')}</Text>
                {!!rating && ` (${ratingCount})`} · {distance}
              </Text>
            </Row>
          </Stack>
        </Columns>
        <Columns align="start">
          <Text grow>{offer}</Text>
          <ServicePrice service={service} />
        </Columns>
      </Touchable>
      {result.onCall && <OnCallLine quiet person={result} />}
      <NextFreeStrip result={result} onPress={onPress ?? openCalendar} />
    </Card>
  );
});

const styles = StyleSheet.create({
  toCardEdges: {
    gap: space(3),
    margin: -space(4),
    marginBottom: -space(3),
    padding: space(4),
    paddingBottom: space(3),
  },
});
