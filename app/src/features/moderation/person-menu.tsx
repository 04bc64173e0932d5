import { blocksApi } from '@tradesman/contract/api/blocks';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasBlocked } from '../../data/moderation';
import { useUser } from '../../data/session';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { Card } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';
import { ReportSheet } from './report-sheet';

interface Person {
  id: string;
  displayName: string;
  deleted?: boolean;
}

export function PersonMenu({
  person,
  onReportMessage,
}: {
  person: Person;
  onReportMessage?: () => void;
}): ReactNode {
  const { t } = useTranslation('moderation');
  const [open, setOpen] = useState<'menu' | 'report' | 'block'>();
  const close = (): void => setOpen(undefined);
  if (useUser().id === person.id || (person.deleted && !onReportMessage)) return null;

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('menu.person')} onPress={() => setOpen('menu')} />
      <Sheet visible={open === 'menu'} title={person.displayName} onClose={close}>
        <Card divided>
          {onReportMessage && (
            <ListRow
              icon={Flag}
              title={t('report.aMessage')}
              onPress={() => {
                close();
                onReportMessage();
              }}
            />
          )}
          {!person.deleted && (
            <ListRow icon={Flag} title={t('report.profile')} onPress={() => setOpen('report')} />
          )}
          {!person.deleted && <BlockRow person={person} onBlock={() => setOpen('block')} onClose={close} />}
        </Card>
      </Sheet>
      {open === 'report' && <ReportSheet target={{ kind: 'profile', targetId: person.id }} onClose={close} />}
      {open === 'block' && <BlockSheet person={person} onClose={close} />}
    </>
  );
}

interface BlockProps {
  person: Person;
  onClose: () => void;
}

function BlockRow({ person, onBlock, onClose }: BlockProps & { onBlock: () => void }): ReactNode {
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

function BlockSheet({ person, onClose }: BlockProps): ReactNode {
  const { t } = useTranslation('moderation');
  const block = useSend(blocksApi.block, SHOWS_OWN_ERRORS);

  function onSuccess(): void {
    onClose();
    showToast('success', t('block.done'));
  }
  return (
    <ConfirmSheet
      visible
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
