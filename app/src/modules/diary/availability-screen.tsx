import { availabilityApi, type OwnAvailability } from '@tradesman/contract/api/availability';
import { SLOT_LENGTHS } from '@tradesman/contract/rules/working-hours';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useOwnAvailability } from '../../data/availability';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { useSchemaForm } from '../../data/use-schema-form';
import { EditorLoader } from '../../editing/editor-loader';
import { SaveButton } from '../../editing/save-button';
import { useFormats } from '../../text/formats';
import { Banner } from '../../ui/banner';
import { FormChoiceChips } from '../../ui/form-fields';
import { LeaveGuard } from '../../ui/leave-guard';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { showToast } from '../../ui/toast';
import { UnfitServices } from '../people/pro-setup/unfit-services';
import { usePlannableDates } from '../people/pro-setup/use-plannable-dates';
import { availabilityForm, firstAvailability } from './availability-form';
import { FormBlockedDates } from './blocked-dates';
import { ClashList } from './clash-list';
import { FormExtraHours } from './extra-hours';
import { FurtherSettings } from './further-settings';
import { TravelSheet } from './travel-field';
import { useOwnZoneNote } from './use-zone-note';
import { FormWeeklyHours } from './weekly-hours';

export function AvailabilityScreen(): ReactNode {
  const { t } = useTranslation('availability');
  return (
    <EditorLoader title={t('title')} query={useOwnAvailability()}>
      {(saved) => <AvailabilityEditor saved={saved} />}
    </EditorLoader>
  );
}

function AvailabilityEditor({ saved }: { saved: OwnAvailability }): ReactNode {
  const { t } = useTranslation('availability');
  const formats = useFormats();
  const scroller = useRef<ScrollView>(null);
  const form = useSchemaForm(availabilityForm, firstAvailability(saved, usePlannableDates().min));
  const { control } = form;
  const [rules, extraHours, blockedDates = [], travelKmh] = useWatch({
    control,
    name: ['rules', 'extraHours', 'blockedDates', 'travelKmh'],
  });
  const save = useSend(availabilityApi.save, SHOWS_OWN_ERRORS);
  const [askingTravel, setAskingTravel] = useState(false);

  const { submitCount } = form.formState;
  useEffect(() => {
    // Any bookings that now clash are listed at the top.
    if (save.isSuccess) scroller.current?.scrollTo({ y: 0 });
  }, [submitCount, save.isSuccess]);

  const submit = form.submitTo(async (body) => {
    form.reset(await save.mutateAsync({ body }));
    showToast('success', t('saved'));
    // The first hours end the set-up, and the dashboard says where that leaves things.
    if (saved.neverSaved) router.dismissTo('/');
  });

  function saveWithSpeed(kmh: number | null): void {
    setAskingTravel(false);
    form.setValue('travelKmh', kmh);
    submit();
  }

  return (
    <Screen
      back
      title={t('title')}
      scrollRef={scroller}
      footer={
        <SaveButton
          formState={form.formState}
          onPress={travelKmh === undefined ? () => setAskingTravel(true) : submit}
        />
      }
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
      </Section>
      {!saved.neverSaved && (
        <FormProvider {...form}>
          <FurtherSettings saved={saved} />
        </FormProvider>
      )}
      {askingTravel && <TravelSheet onAnswer={saveWithSpeed} onClose={() => setAskingTravel(false)} />}
      <LeaveGuard when={form.formState.isDirty && !form.formState.isSubmitting} />
    </Screen>
  );
}
