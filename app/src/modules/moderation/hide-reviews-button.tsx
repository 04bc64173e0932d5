import { moderationApi, type FoundAccount } from '@tradesman/contract/api/moderation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { Button } from '../../ui/button';
import { ReasonSheet } from '../people/reporting/reason-sheet';

export function HideReviewsButton({ account }: { account: FoundAccount }): ReactNode {
  const { t } = useTranslation('moderation');
  const hide = useSend(moderationApi.hideAllReviews, SHOWS_OWN_ERRORS);
  const [asking, setAsking] = useState(false);
  if (account.reviewsOnShow === 0) return null;

  const label = t('accounts.hideReviews.action', { count: account.reviewsOnShow });
  return (
    <>
      <Button small grow variant="quietDanger" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ReasonSheet
          action="all_reviews_hidden"
          title={account.displayName}
          consequence={t('accounts.hideReviews.consequence')}
          saveLabel={label}
          send={(body) => hide.mutateAsync({ params: { id: account.id }, body })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
