import { AUTO_CONFIRM, availabilityApi, type OwnAvailability } from '@tradesman/contract/api/availability';
import { SLOT_LENGTHS } from '@tradesman/contract/rules/working-hours';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useOwnAvailability } from '../../data/availability';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { useSchemaForm } from '../../data/use-schema-form';
import { EditorLoader } from '../../editing/editor-loader';
import { SaveButton } from '../../editing/save-button';
import { withChosen } from '../../editing/with-chosen';
import { useFormats } from '../../text/formats';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { FormChoiceChips, FormSelectField } from '../../ui/form-fields';
import { LeaveGuard } from '../../ui/leave-guard';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { showToast } from '../../ui/toast';
import { UnfitServices } from '../people/pro-setup/unfit-services';
import { usePlannableDates } from '../people/pro-setup/use-plannable-dates';
import { availabilityForm, firstAvailability } from './availability-form';
import { FormBlockedDates } from './blocked-dates';
import { ClashList } from './clash-list';
import { FormExtraHours } from './extra-hours';
import { FormTravelField } from './travel-field';
import { useSayNotice } from './use-say-notice';
import { useOwnZoneNote } from './use-zone-note';
import { FormWeeklyHours } from './weekly-hours';

const BUFFERS = [0, 10, 15, 30, 45, 60];
const NOTICES = [2, 4, 12, 24, 48, 72, 168, 336].map((hours) => hours * 60);

export function AvailabilityScreen(): ReactNode {
  const { t } = useTranslation('availability');
  return (
    <EditorLoader title={t('title')} query={useOwnAvailability()}>
      {(saved) => <AvailabilityEditor saved={saved} />}
    </EditorLoader>
  );
}

function AvailabilityEditor({ saved }: { saved: OwnAvailability }): ReactNode {
  const { t } = useTranslation(['availability', 'calendars']);
  const formats = useFormats();
  const sayNotice = useSayNotice();
  const scroller = useRef<ScrollView>(null);
  const form = useSchemaForm(availabilityForm, firstAvailability(saved, usePlannableDates().min));
  const { control } = form;
  const [rules, extraHours, blockedDates = [], autoConfirm] = useWatch({
    control,
    name: ['rules', 'extraHours', 'blockedDates', 'autoConfirm'],
  });
  const save = useSend(availabilityApi.save, SHOWS_OWN_ERRORS);

  const { errors, submitCount } = form.formState;
  const travelUnanswered = !!errors.travelKmh;
  useEffect(() => {
    if (travelUnanswered) scroller.current?.scrollToEnd();
    // Any bookings that now clash are listed at the top.
    else if (save.isSuccess) scroller.current?.scrollTo({ y: 0 });
  }, [travelUnanswered, submitCount, save.isSuccess]);

  const submit = form.submitTo(async (body) => {
    form.reset(await save.mutateAsync({ body }));
    showToast('success', t('saved'));
    // The first hours end the set-up, and the dashboard says where that leaves things.
    if (saved.neverSaved) router.dismissTo('/');
  });

  return (
    <Screen
      back
      title={t('title')}
      scrollRef={scroller}
      footer={<SaveButton formState={form.formState} onPress={submit} />}
    >
      <ClashList />
      <Section title={t('weeklyHours')} hint={useOwnZoneNote()}>
        <Banner message={saved.neverSaved && rules.length > 0 && t('suggested')} />
        <FormWeeklyHours control={control} name="rules" />
        <FormExtraHours control={control} name="extraHours" blockedDates={blockedDates} />
        <UnfitServices hours={{ rules, extraHours, blockedDates }} />
      </Section>
      <FormChoiceChips
        control={control}
        name="slotMinutes"
        label={t('slotLength')}
        hint={t('slotLengthHint')}
        layout="grid"
        options={SLOT_LENGTHS.map((value) => ({ value, label: formats.duration(value) }))}
      />
      <Section title={t('blocked.title')} hint={t('blocked.hint')}>
        <FormBlockedDates control={control} name="blockedDates" />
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
      </Section>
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
      <LeaveGuard when={form.formState.isDirty && !form.formState.isSubmitting} />
    </Screen>
  );
}
