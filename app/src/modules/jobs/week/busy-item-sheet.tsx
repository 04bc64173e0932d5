import type { DiaryItem } from '@tradesman/contract/api/diary';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { sayWhen } from '../../diary/busy-card';
import { BusySheet } from '../../diary/busy-sheet';

export type BusyItem = Exclude<DiaryItem, { kind: 'booking' }>;

/** Busy time that was typed in is edited. An outside event cannot be, so it is explained. */
export function BusyItemSheet({ item, onClose }: { item: BusyItem; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['week', 'calendars']);
  const formats = useFormats();
  const online = useOnline();
  if (item.kind === 'busy') return <BusySheet saved={item} onClose={onClose} />;

  function openCalendars(): void {
    onClose();
    router.push('/pro/calendars');
  }
  return (
    <Sheet title={sayWhen(item, formats)} onClose={onClose}>
      <Text color="muted">{t('outsideEvent', { name: item.calendar.name })}</Text>
      <Card divided>
        <ListRow
          icon={CalendarDays}
          title={t('calendars:title')}
          disabled={!online}
          onPress={openCalendars}
        />
      </Card>
    </Sheet>
  );
}
