import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTakeDown } from '../../data/operator';
import { ReasonSheet } from './reason-sheet';

interface TakeDownSheetProps {
  part: 'review' | 'reply';
  reviewId: string;
  onClose: () => void;
}

export function TakeDownSheet({ part, reviewId, onClose }: TakeDownSheetProps): ReactNode {
  const { t } = useTranslation('moderation');
  const takeDown = useTakeDown(part);
  return (
    <ReasonSheet
      action={part === 'review' ? 'review_hidden' : 'reply_removed'}
      title={t(`takeDown.${part}`)}
      consequence={t(`takeDown.consequence.${part}`)}
      saveLabel={t(`takeDown.${part}`)}
      send={(body) => takeDown.mutateAsync({ params: { id: reviewId }, body })}
      onClose={onClose}
    />
  );
}
