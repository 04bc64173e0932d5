import { moderationApi, type ModeratedAccount } from '@tradesman/contract/api/moderation';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { ReasonSheet } from '../people/reporting/reason-sheet';

const MEASURES = {
  restore: { icon: RotateCcw, action: 'account_restored', endpoint: moderationApi.restoreAccount },
  hideReviews: { icon: EyeOff, action: 'all_reviews_hidden', endpoint: moderationApi.hideAllReviews },
  suspend: { icon: Ban, action: 'account_suspended', endpoint: moderationApi.suspend },
} as const;

type Measure = keyof typeof MEASURES;
type Account = ModeratedAccount & { reviewsOnShow?: number };

function measuresFor({ deleted, isOperator, suspensionReason, reviewsOnShow }: Account): Measure[] {
  const measures: Measure[] = [];
  if (!deleted && suspensionReason) measures.push('restore');
  if (reviewsOnShow) measures.push('hideReviews');
  if (!deleted && !suspensionReason && !isOperator) measures.push('suspend');
  return measures;
}

export function AccountMenu({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('moderation');
  // Kept from the press, so that another operator's decision cannot turn an open sheet into its opposite.
  const [open, setOpen] = useState<'menu' | Measure>();
  const close = (): void => setOpen(undefined);
  const labelOf = (measure: Measure): string =>
    t(`accounts.${measure}.action`, { count: account.reviewsOnShow ?? 0 });
  const measures = measuresFor(account);
  if (measures.length === 0) return null;

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('menu.more')} onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <Sheet title={account.displayName} onClose={close}>
          <Card divided>
            {measures.map((measure) => (
              <ListRow
                key={measure}
                icon={MEASURES[measure].icon}
                title={labelOf(measure)}
                danger={measure !== 'restore'}
                onPress={() => setOpen(measure)}
              />
            ))}
          </Card>
        </Sheet>
      )}
      {open && open !== 'menu' && (
        <MeasureSheet account={account} measure={open} label={labelOf(open)} onClose={close} />
      )}
    </>
  );
}

interface MeasureSheetProps {
  account: Account;
  measure: Measure;
  label: string;
  onClose: () => void;
}

function MeasureSheet({ account, measure, label, onClose }: MeasureSheetProps): ReactNode {
  const { t } = useTranslation('moderation');
  const { action, endpoint } = MEASURES[measure];
  const sender = useSend(endpoint, SHOWS_OWN_ERRORS);
  return (
    <ReasonSheet
      action={action}
      title={account.displayName}
      consequence={t(`accounts.${measure}.consequence`)}
      saveLabel={label}
      send={(body) => sender.mutateAsync({ params: { id: account.id }, body })}
      onClose={onClose}
    />
  );
}
