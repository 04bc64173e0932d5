import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserIfAny } from '../../../data/session';
import { Card } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { BlockRow, BlockSheet } from './blocking';
import { ReportSheet } from './report-sheet';

interface Person {
  /** Null for a client without an account, who can be neither reported nor blocked. */
  id: string | null;
  displayName: string;
  deleted?: boolean;
}

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  danger?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

interface PersonMenuProps {
  person: Person;
  /** A booking with this person, to offer reporting what they put in it. */
  bookingId?: string;
  /** The same for a job and its quotes. */
  jobId?: string;
  onReportMessage?: () => void;
  /** What the screen has no room for. They come first. */
  actions?: MenuAction[];
}

export function dangerLast<Action extends MenuAction>(actions: Action[]): Action[] {
  return [...actions.filter(({ danger }) => !danger), ...actions.filter(({ danger }) => danger)];
}

export function PersonMenu({
  person,
  bookingId,
  jobId,
  onReportMessage,
  actions,
}: PersonMenuProps): ReactNode {
  const { t } = useTranslation('moderation');
  const [open, setOpen] = useState<'menu' | 'report' | 'reportWork' | 'block'>();
  const close = (): void => setOpen(undefined);
  const account = person.id === null ? undefined : { ...person, id: person.id };
  const user = useUserIfAny();
  const workId = bookingId ?? jobId;
  const workKind = bookingId ? 'booking' : 'job';
  if (user?.id === person.id || (person.deleted && !workId && !onReportMessage)) return null;
  if (!account && !actions?.length) return null;

  function openOrSignIn(sheet: 'report' | 'block'): void {
    setOpen(user && sheet);
    if (!user) router.push('/sign-in?to=report');
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t(actions ? 'menu.more' : 'menu.person')}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && (
        <Sheet title={person.displayName} onClose={close}>
          {!!actions?.length && (
            <Card divided>
              {dangerLast(actions).map(({ label, icon, danger, disabled, onPress }) => (
                <ListRow
                  key={label}
                  icon={icon}
                  title={label}
                  danger={danger}
                  disabled={disabled}
                  onPress={() => {
                    close();
                    onPress();
                  }}
                />
              ))}
            </Card>
          )}
          {account && (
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
              {!!workId && (
                <ListRow icon={Flag} title={t(`report.${workKind}`)} onPress={() => setOpen('reportWork')} />
              )}
              {!person.deleted && (
                <ListRow icon={Flag} title={t('report.profile')} onPress={() => openOrSignIn('report')} />
              )}
              {!person.deleted && (
                <BlockRow person={account} onBlock={() => openOrSignIn('block')} onClose={close} />
              )}
            </Card>
          )}
        </Sheet>
      )}
      {open === 'report' && account && (
        <ReportSheet target={{ kind: 'profile', targetId: account.id }} onClose={close} />
      )}
      {open === 'reportWork' && !!workId && (
        <ReportSheet target={{ kind: workKind, targetId: workId }} onClose={close} />
      )}
      {open === 'block' && account && <BlockSheet person={account} onClose={close} />}
    </>
  );
}
