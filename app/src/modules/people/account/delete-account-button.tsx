import { dataRightsApi } from '@tradesman/contract/api/data-rights';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useSession, useUser } from '../../../data/session';
import { useSend } from '../../../data/use-endpoint';
import { RemoveSheet } from '../../../editing/remove-sheet';
import { Button } from '../../../ui/button';
import { SwitchRow } from '../../../ui/switch-row';
import { OwnInvoicesOffer } from './own-invoices-offer';

interface DeleteAccountButtonProps {
  variant: 'danger' | 'quietDanger';
  onDeleted: () => void;
}

/** Asks first, then deletes the account and signs this device out. */
export function DeleteAccountButton({ variant, onDeleted }: DeleteAccountButtonProps): ReactNode {
  const { t } = useTranslation('account');
  const { signOut } = useSession();
  const { role } = useUser();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const [eraseReviews, setEraseReviews] = useState(false);
  const deletion = useSend(dataRightsApi.deleteAccount, {
    meta: { showsOwnErrors: true, changesNothingShown: true },
    onSuccess() {
      onDeleted();
      return signOut();
    },
  });

  return (
    <>
      <Button
        variant={variant}
        label={t('deletion.title')}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <RemoveSheet
          title={t('deletion.question')}
          message={t(`deletion.effect.${role}`)}
          confirmLabel={t('deletion.confirm')}
          cancelLabel={t('deletion.keep')}
          removal={deletion}
          onConfirm={() => deletion.mutate({ query: { eraseReviews } })}
          onClose={() => setAsking(false)}
        >
          <OwnInvoicesOffer />
          {role === 'customer' && (
            <SwitchRow label={t('deletion.eraseReviews')} value={eraseReviews} onChange={setEraseReviews} />
          )}
        </RemoveSheet>
      )}
    </>
  );
}
