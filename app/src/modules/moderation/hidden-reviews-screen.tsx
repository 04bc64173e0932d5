import { moderationApi, type HiddenReview } from '@tradesman/contract/api/moderation';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../data/connection';
import { useHiddenReviews } from '../../data/operator';
import { useSend } from '../../data/use-endpoint';
import { useSteadyList } from '../../data/use-steady-list';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Outcome } from '../../ui/outcome';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Stars } from '../../ui/stars';
import { Text } from '../../ui/text';

export function HiddenReviewsScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const reviews = useSteadyList(useHiddenReviews());
  return (
    <Screen back scroll={false} title={t('hidden.title')}>
      <PagedList
        query={reviews}
        renderItem={(review) => <HiddenReviewCard review={review} isDecided={reviews.hasLeft(review)} />}
        empty={<EmptyState icon={EyeOff} title={t('hidden.none')} message={t('hidden.noneHint')} />}
      />
    </Screen>
  );
}

function HiddenReviewCard({ review, isDecided }: { review: HiddenReview; isDecided: boolean }): ReactNode {
  const { t } = useTranslation('moderation');
  const online = useOnline();
  const restore = useSend(moderationApi.restoreReview);
  const title = t('hidden.parties', {
    author: review.author.displayName,
    tradesperson: review.tradesperson.displayName,
  });
  return (
    <Card gap={2} label={title}>
      <Text variant="strong">{title}</Text>
      <Stars value={review.stars} />
      {!!review.comment && <Text>{review.comment.trim()}</Text>}
      {restore.isSuccess || isDecided ? (
        <Outcome small label={t(restore.isSuccess ? 'log.actions.review_restored' : 'operator.decided')} />
      ) : (
        <Button
          small
          variant="secondary"
          label={t('hidden.restore')}
          busy={restore.isPending}
          disabled={!online}
          onPress={() => restore.mutate({ params: { id: review.id } })}
        />
      )}
    </Card>
  );
}
