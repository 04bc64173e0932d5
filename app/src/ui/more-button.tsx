import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';

interface MoreButtonProps {
  query: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
  label?: string;
}

/** Pages a list that has something else below it, and so cannot page as it scrolls. */
export function MoreButton({ query, label }: MoreButtonProps): ReactNode {
  const { t } = useTranslation('ui');
  if (!query.hasNextPage) return null;
  return (
    <Button
      small
      variant="quiet"
      label={label ?? t('showMore')}
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
