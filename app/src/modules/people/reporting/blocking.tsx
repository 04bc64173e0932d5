import { blocksApi } from '@tradesman/contract/api/blocks';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasBlocked } from '../../../data/moderation';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { ListRow } from '../../../ui/list-row';
import { showToast } from '../../../ui/toast';

interface BlockProps {
  person: { id: string; displayName: string };
  onClose: () => void;
}

export function BlockRow({ person, onBlock, onClose }: BlockProps & { onBlock: () => void }): ReactNode {
  const { t } = useTranslation('moderation');
  const unblock = useSend(blocksApi.unblock);
  const blocked = useHasBlocked(person.id).data?.blocked;
  if (!blocked) return <ListRow danger icon={Ban} title={t('block.action')} onPress={onBlock} />;

  function onSuccess(): void {
    onClose();
    showToast('success', t('block.lifted'));
  }
  return (
    <ListRow
      icon={Ban}
      title={t('block.lift')}
      trailing={null}
      onPress={() => unblock.mutate({ params: { userId: person.id } }, { onSuccess })}
    />
  );
}

export function BlockSheet({ person, onClose }: BlockProps): ReactNode {
  const { t } = useTranslation('moderation');
  const block = useSend(blocksApi.block, SHOWS_OWN_ERRORS);

  function onSuccess(): void {
    onClose();
    showToast('success', t('block.done'));
  }
  return (
    <ConfirmSheet
      danger
      title={t('block.question', { name: person.displayName })}
      message={t('block.consequence')}
      confirmLabel={t('block.action')}
      busy={block.isPending}
      error={block.error?.message}
      onConfirm={() => block.mutate({ params: { userId: person.id } }, { onSuccess })}
      onClose={onClose}
    />
  );
}
