import { moderationApi, type ModeratedAccount } from '@tradesman/contract/api/moderation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { Button } from '../../ui/button';
import { ReasonSheet } from '../people/reporting/reason-sheet';

export function SuspensionButton({ account }: { account: ModeratedAccount }): ReactNode {
  const { t } = useTranslation('moderation');
  const senders = {
    suspend: useSend(moderationApi.suspend, SHOWS_OWN_ERRORS),
    restore: useSend(moderationApi.restoreAccount, SHOWS_OWN_ERRORS),
  };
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
