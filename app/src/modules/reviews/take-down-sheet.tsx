import { moderationApi } from '@tradesman/contract/api/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { ReasonSheet } from '../people/reporting/reason-sheet';

const WAYS = {
  review: { endpoint: moderationApi.hideReview, action: 'review_hidden' },
  reply: { endpoint: moderationApi.removeReply, action: 'reply_removed' },
} as const;

interface TakeDownSheetProps {
  part: 'review' | 'reply';
  reviewId: string;
  onClose: () => void;
}

export function TakeDownSheet({ part, reviewId, onClose }: TakeDownSheetProps): ReactNode {
  const { t } = useTranslation('moderation');
  const { endpoint, action } = WAYS[part];
  const takeDown = useSend(endpoint, SHOWS_OWN_ERRORS);
  return (
    <ReasonSheet
      action={action}
      title={t(`takeDown.${part}`)}
      consequence={t(`takeDown.consequence.${part}`)}
      saveLabel={t(`takeDown.${part}`)}
      send={(body) => takeDown.mutateAsync({ params: { id: reviewId }, body })}
      onClose={onClose}
    />
  );
}
