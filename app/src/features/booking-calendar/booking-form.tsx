import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import { router } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useFreeSlots } from '../../data/availability';
import { useRequestBooking } from '../../data/bookings';
import { failedWith } from '../../data/client';
import { useOnline } from '../../data/connection';
import { useSchemaForm } from '../../data/use-schema-form';
import { dotted, useFormats } from '../../text/formats';
import { Button } from '../../ui/button';
import { FormChoiceChips } from '../../ui/form-fields';
import { LeaveGuard } from '../../ui/leave-guard';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { bookingForm, toRequest, type BookingValues } from './booking-values';
import { ChosenSlot } from './chosen-slot';
import { JobFields } from './job-fields';
import { SlotPicker } from './slot-picker';

interface BookingFormProps {
  tradesperson: Tradesperson;
  firstValues: Partial<BookingValues>;
}

export function BookingForm({ tradesperson, firstValues }: BookingFormProps): ReactNode {
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  const online = useOnline();
  const request = useRequestBooking();
  const scroller = useRef<ScrollView>(null);
  const [uploading, setUploading] = useState(false);
  const { control, formState, submitTo, getValues, setValue } = useSchemaForm(bookingForm, firstValues);
  const { errors, dirtyFields } = formState;
  const [serviceId, address] = useWatch({ control, name: ['serviceId', 'address'] });
  const { field: start } = useController({ control, name: 'slotStart' });

  const free = useFreeSlots(tradesperson.id, serviceId, address);
  const slot = free.data?.slots.find((offered) => offered.start === start.value);

  // After a render, so that the guard below has let go.
  const bookedId = request.data?.id;
  useEffect(() => {
    if (bookedId) router.replace(`/booking/${bookedId}`);
  }, [bookedId]);

  const send = submitTo((values) =>
    request.mutateAsync(toRequest(values), {
      onError: (error) => failedWith(error, 'slot_taken', 'slot_not_offered') && setValue('slotStart', ''),
    }),
  );
  const setStart = start.onChange;
  const chooseTime = useCallback(
    (chosen: string): void => {
      setStart(chosen);
      // A day's times can push what is left to fill in out of sight.
      if (chosen && !getValues('description')) scroller.current?.scrollToEnd();
    },
    [setStart, getValues],
  );

  const noTime = errors.slotStart && t('calendar.chooseTime');
  const problem = errors.root?.message ?? noTime ?? (errors.address && t('address.needed'));
  const footer = (
    <>
      <Notice tone="danger" message={problem} />
      <ChosenSlot slot={slot} service={tradesperson.services.find(({ id }) => id === serviceId)} />
      <Button
        label={t('calendar.request')}
        busy={formState.isSubmitting || !!bookedId}
        disabled={!online || uploading}
        onPress={send}
      />
    </>
  );
  return (
    <Screen
      back
      title={tradesperson.displayName}
      scrollRef={scroller}
      footer={footer}
      onRefresh={free.refetch}
    >
      <FormChoiceChips
        control={control}
        name="serviceId"
        label={t('calendar.service')}
        hideLabel
        layout="scroll"
        options={tradesperson.services.map(({ id, name, durationMinutes }) => ({
          value: id,
          label: dotted(name, formats.duration(durationMinutes)),
        }))}
      />
      <Loaded query={free}>
        {({ slots, timezone }) => (
          <SlotPicker
            slots={slots}
            timezone={timezone}
            value={start.value}
            onChange={chooseTime}
            error={start.value && !slot && request.isIdle ? t('calendar.timeGone') : noTime}
          />
        )}
      </Loaded>
      <JobFields control={control} serviceArea={tradesperson} onUploading={setUploading} />
      <LeaveGuard when={!bookedId && !!(dirtyFields.description || dirtyFields.photoUrls)} />
    </Screen>
  );
}
