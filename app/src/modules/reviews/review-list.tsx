import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviews } from '../../data/reviews';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Loaded } from '../../ui/loaded';
import { MoreButton } from '../../ui/more-button';
import { itemsOf } from '../../ui/paged-list';
import { Section } from '../../ui/section';
import { Skeleton } from '../../ui/skeleton';
import { ReviewCard } from './review-card';
import { StarSpread } from './star-spread';

// Few enough to leave the rest of the profile within reach.
const SHOWN_AT_FIRST = 3;

export function ReviewList({ tradespersonId }: { tradespersonId: string }): ReactNode {
  const { t } = useTranslation('reviews');
  const query = useReviews(tradespersonId);
  const [unfolded, setUnfolded] = useState(false);
  const reviews = itemsOf(query.data);
  const shown = unfolded ? reviews : reviews.slice(0, SHOWN_AT_FIRST);
  const rest = { hasNextPage: true, isFetchingNextPage: false, fetchNextPage: () => setUnfolded(true) };
  return (
    <Section title={t('title')}>
      <StarSpread tradespersonId={tradespersonId} />
      {shown.map((review) => (
        <ReviewCard key={review.id} review={review} tradespersonId={tradespersonId} />
      ))}
      <Loaded query={query} skeleton={<Skeleton count={2} />}>
        {() =>
          reviews.length === 0 && (
            <Card divided>
              <ListRow icon={Star} title={t('none.title')} detail={t('none.detail')} />
            </Card>
          )
        }
      </Loaded>
      <MoreButton query={shown.length < reviews.length ? rest : query} />
    </Section>
  );
}
