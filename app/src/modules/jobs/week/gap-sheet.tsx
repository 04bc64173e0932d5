import { sayPeriod, type Period } from '@tradesman/contract/text/working-week';
import { router, type Href } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useOwnProfile } from '../../../data/tradespeople';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { BusySheet } from '../../diary/busy-sheet';
import { USUAL_DAY } from '../../diary/periods';

export interface Gap {
  date: string;
  /** Left out on a day with no free working time. */
  period?: Period;
}

/** Asks what goes in a gap that was tapped. */
export function GapSheet({ date, period, onClose }: Gap & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['ownJobs', 'availability']);
  const formats = useFormats();
  const online = useOnline();
  const needsProfile = useOwnProfile().data === null;
  const [isBusyTime, setIsBusyTime] = useState(false);
  const { startTime, endTime } = period ?? USUAL_DAY;

  if (isBusyTime)
    return (
      <BusySheet
        period={{ localStart: `${date}T${startTime}`, localEnd: `${date}T${endTime}` }}
        onClose={onClose}
      />
    );
  function go(path: Href): void {
    onClose();
    router.push(path);
  }
  return (
    <Sheet title={dotted(formats.longDate(date), period && sayPeriod(period, formats))} onClose={onClose}>
      <Card divided>
        <ListRow
          icon={Wrench}
          title={t('add')}
          disabled={!online}
          onPress={() => go({ pathname: '/pro/add-job', params: { date, startTime } })}
        />
        <ListRow
          icon={CalendarClock}
          title={t('availability:busy.add')}
          disabled={!online}
          onPress={() => (needsProfile ? go('/pro/busy') : setIsBusyTime(true))}
        />
      </Card>
    </Sheet>
  );
}
