import { clientsApi, type Client } from '@tradesman/contract/api/clients';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { Button } from '../../../ui/button';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { Text } from '../../../ui/text';
import { useJustChanged } from '../../../ui/use-just-changed';
import { ClientSheet } from '../../people/clients/client-sheet';

/** For someone who has two records, as an own client does once they book with an account. */
export function MergeClient({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'merge' });
  const [other, setOther] = useState<Client | 'toPick'>();
  const close = (): void => setOther(undefined);
  const isSettling = useJustChanged(typeof other === 'object' ? other.id : null);
  // Two accounts are two people.
  const mayBeTheSame = ({ id, userId }: Client): boolean => id !== client.id && !(userId && client.userId);
  return (
    <>
      <Button small variant="quiet" label={t('action')} onPress={() => setOther('toPick')} />
      {other === 'toPick' && (
        <ClientSheet title={t('which')} only={mayBeTheSame} onPick={setOther} onClose={close} />
      )}
      {typeof other === 'object' && (
        <MergeSheet client={client} other={other} isSettling={isSettling} onClose={close} />
      )}
    </>
  );
}

interface MergeSheetProps {
  client: Client;
  other: Client;
  isSettling: boolean;
  onClose: () => void;
}

function MergeSheet({ client, other, isSettling, onClose }: MergeSheetProps): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'merge' });
  const [merged, kept] = other.userId ? [client, other] : [other, client];
  const merge = useSend(clientsApi.merge, SHOWS_OWN_ERRORS);
  function showKept(): void {
    onClose();
    router.setParams({ id: kept.id });
  }
  return (
    <ConfirmSheet
      title={t('question')}
      message={t('consequence', { merged: merged.name, kept: kept.name })}
      confirmLabel={t('confirm')}
      busy={merge.isPending}
      disabled={isSettling}
      error={merge.error?.message}
      onConfirm={() =>
        merge.mutate({ params: { id: merged.id }, body: { intoId: kept.id } }, { onSuccess: showKept })
      }
      onClose={onClose}
    >
      {!!kept.userId && <Text color="muted">{t('withAccount')}</Text>}
    </ConfirmSheet>
  );
}
