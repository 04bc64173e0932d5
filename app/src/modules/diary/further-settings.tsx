import { AUTO_CONFIRM, type Availability } from '@tradesman/contract/api/availability';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { withChosen } from '../../editing/with-chosen';
import { useFormats } from '../../text/formats';
import { Card } from '../../ui/card';
import { FormSelectField } from '../../ui/form-fields';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { FormTravelField } from './travel-field';
import { useSayNotice } from './use-say-notice';

const BUFFERS = [0, 10, 15, 30, 45, 60];
const NOTICES = [2, 4, 12, 24, 48, 72, 168, 336].map((hours) => hours * 60);

/** The part of Availability's form that waits until the first hours are saved. */
export function FurtherSettings({ saved }: { saved: Availability }): ReactNode {
  const { t } = useTranslation(['availability', 'calendars']);
  const formats = useFormats();
  const sayNotice = useSayNotice();
  const { control } = useFormContext<Availability>();
  const autoConfirm = useWatch({ control, name: 'autoConfirm' });
  return (
    <>
      <Card divided>
        <ListRow
          icon={CalendarClock}
          title={t('busy.title')}
          detail={t('busy.hint')}
          onPress={() => router.push('/pro/busy')}
        />
        <ListRow
          icon={CalendarDays}
          title={t('calendars:title')}
          detail={t('calendars:hint')}
          onPress={() => router.push('/pro/calendars')}
        />
      </Card>
      <Section title={t('newBookings')}>
        <FormSelectField
          control={control}
          name="noticeMinutes"
          label={t('notice.label')}
          searchable={false}
          options={withChosen(NOTICES, saved.noticeMinutes).map((value) => ({
            value,
            label: sayNotice(value),
          }))}
        />
        <FormSelectField
          control={control}
          name="autoConfirm"
          label={t('autoConfirm.label')}
          hint={t(`autoConfirm.hints.${autoConfirm}`)}
          options={AUTO_CONFIRM.map((value) => ({
            value,
            label: t(`autoConfirm.${value}`),
            hint: t(`autoConfirm.hints.${value}`),
          }))}
        />
      </Section>
      <Section title={t('betweenJobs')} hint={t('travel.hint')}>
        <FormSelectField
          control={control}
          name="bufferMinutes"
          label={t('buffer')}
          options={withChosen(BUFFERS, saved.bufferMinutes).map((value) => ({
            value,
            label: value ? formats.duration(value) : t('noBuffer'),
          }))}
        />
        <FormTravelField control={control} name="travelKmh" />
      </Section>
    </>
  );
}
