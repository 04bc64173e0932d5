import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStarSpread } from '../../data/reviews';
import { useTradesperson } from '../../data/tradespeople';
import { useFormats } from '../../text/formats';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { ShareBar } from '../../ui/share-bar';
import { Stack } from '../../ui/stack';
import { StarIcon } from '../../ui/stars';
import { Text } from '../../ui/text';

// As wide as a digit, so that every bar ends at the same place.
const FIGURE_SPACE = '\u2007';

export function StarSpread({ tradespersonId }: { tradespersonId: string }): ReactNode {
  const { t } = useTranslation(['reviews', 'ui']);
  const formats = useFormats();
  const counts = useStarSpread(tradespersonId).data?.counts ?? [];
  const reviewerCount = useTradesperson(tradespersonId).data?.reviewerCount;
  const bars = counts.map((count, index) => ({ stars: index + 1, count })).reverse();
  const total = counts.reduce((sum, count) => sum + count, 0);
  if (total === 0) return null;

  const average = bars.reduce((sum, { stars, count }) => sum + stars * count, 0) / total;
  const digits = String(Math.max(...counts)).length;
  return (
    <Card gap={2}>
      <Row gap={5}>
        <Stack gap={0} align="center">
          <Row gap={1}>
            <StarIcon size="medium" />
            <Text variant="title" level="none">
              {formats.rating(average)}
            </Text>
          </Row>
          <Text variant="small" color="muted">
            {t('outOfFive')}
          </Text>
        </Stack>
        <Stack gap={0} grow>
          {bars.map(({ stars, count }) => (
            <Row
              key={stars}
              accessible
              role="img"
              aria-label={t('spread', { stars: t('ui:stars', { count: stars }), count })}
            >
              <Figure>{stars}</Figure>
              <Stack grow>
                <ShareBar share={count / total} color="star" />
              </Stack>
              <Figure>{String(count).padStart(digits, FIGURE_SPACE)}</Figure>
            </Row>
          ))}
        </Stack>
      </Row>
      {!!reviewerCount && (
        <Text variant="small" color="muted">
          {t('fromCustomers', { reviews: t('total', { count: total }), count: reviewerCount })}
        </Text>
      )}
    </Card>
  );
}

function Figure({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="small" color="muted" style={{ fontVariant: ['tabular-nums'] }}>
      {children}
    </Text>
  );
}
