import { useQueryClient } from '@tanstack/react-query';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviews } from '../../data/reviews';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { Section } from '../../ui/section';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';
import { ReviewCard } from './review-card';
import { StarSpread } from './star-spread';

interface ReviewListProps {
  tradespersonId: string;
  header: ReactNode;
}

/** Scrolls a whole profile: `header` is everything above the reviews, and a pull refreshes that too. */
export function ReviewList({ tradespersonId, header }: ReviewListProps): ReactNode {
  const { t } = useTranslation('reviews');
  const queries = useQueryClient();
  const reviews = useReviews(tradespersonId);
  return (
    <PagedList
      query={reviews}
      onRefresh={() => queries.invalidateQueries()}
      header={
        <Stack gap={4}>
          {header}
          <Section title={t('title')}>
            <StarSpread tradespersonId={tradespersonId} />
          </Section>
        </Stack>
      }
      skeleton={<Skeleton count={2} />}
      empty={
        <Card divided>
          <ListRow icon={Star} title={t('none.title')} detail={t('none.detail')} />
        </Card>
      }
      renderItem={(review) => <ReviewCard review={review} tradespersonId={tradespersonId} />}
    />
  );
}
