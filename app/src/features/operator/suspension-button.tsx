import type { ModeratedAccount } from '@tradesman/contract/api/moderation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRestoreAccount, useSuspend } from '../../data/operator';
import { Button } from '../../ui/button';
import { ReasonSheet } from './reason-sheet';

export function SuspensionButton({ account }: { account: ModeratedAccount }): ReactNode {
  const { t } = useTranslation('moderation');
  const senders = { suspend: useSuspend(), restore: useRestoreAccount() };
  // Kept from the press, so that another operator's decision cannot turn an open sheet into its opposite.
  const [asked, setAsked] = useState<keyof typeof senders>();
  if (account.deleted || (account.isOperator && !account.suspensionReason)) return null;

  const offered = account.suspensionReason ? 'restore' : 'suspend';
  return (
    <>
      <Button
        small
        grow
        variant={offered === 'suspend' ? 'quietDanger' : 'quiet'}
        label={t(`accounts.${offered}.action`)}
        onPress={() => setAsked(offered)}
      />
      {asked && (
        <ReasonSheet
          action={asked === 'suspend' ? 'account_suspended' : 'account_restored'}
          title={account.displayName}
          consequence={t(`accounts.${asked}.consequence`)}
          saveLabel={t(`accounts.${asked}.action`)}
          send={(body) => senders[asked].mutateAsync({ params: { id: account.id }, body })}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
