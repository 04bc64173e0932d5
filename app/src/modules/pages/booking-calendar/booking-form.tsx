import { accountApi } from '@tradesman/contract/api/account';
import type { Slot } from '@tradesman/contract/api/availability';
import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import { router } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useUserChange } from '../../../data/account';
import { useFreeSlots } from '../../../data/availability';
import { useRequestBooking } from '../../../data/bookings';
import { failedWith } from '../../../data/client';
import { useOnline } from '../../../data/connection';
import { useUser } from '../../../data/session';
import { SHOWS_OWN_ERRORS } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { useDevice } from '../../../device/device';
import { dotted, useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { FormChoiceChips } from '../../../ui/form-fields';
import { LeaveGuard } from '../../../ui/leave-guard';
import { Loaded } from '../../../ui/loaded';
import { Screen } from '../../../ui/screen';
import { Skeleton } from '../../../ui/skeleton';
import { Text } from '../../../ui/text';
import { SlotPicker } from '../../diary/slot-picker';
import { NoSlots } from '../tradesperson/next-free-times';
import { roughly } from '../tradesperson/profile-figures';
import { bookingForm, toRequest, type BookingValues, type JobValues } from './booking-values';
import { ChosenSlot } from './chosen-slot';
import { FindSomeoneElse } from './find-someone-else';
import { JobFields } from './job-fields';

interface BookingFormProps {
  tradesperson: Tradesperson;
  firstValues: Partial<BookingValues>;
  /** What was filled in for someone who had no free slot. */
  carried: JobValues | undefined;
  onTurnTo: (tradespersonId: string, job: JobValues) => void;
}

export function BookingForm({ tradesperson, firstValues, carried, onTurnTo }: BookingFormProps): ReactNode {
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  const online = useOnline();
  const user = useUser();
  const { region } = useDevice().locale;
  const savePhone = useUserChange(accountApi.update, SHOWS_OWN_ERRORS);
  const request = useRequestBooking();
  const scroller = useRef<ScrollView>(null);
  const [asksForPhone] = useState(!user.phone);
  const [uploading, setUploading] = useState(false);
  const [changingTime, setChangingTime] = useState(false);
  const [sentSlot, setSentSlot] = useState<Slot>();
  const { control, formState, submitTo, getValues, setValue, clearErrors } = useSchemaForm(bookingForm, {
    ...firstValues,
    ...carried,
  });
  const { errors, dirtyFields } = formState;
  const [serviceId, address] = useWatch({ control, name: ['serviceId', 'address'] });
  const { field: start } = useController({ control, name: 'slotStart' });

  const service = tradesperson.services.find(({ id }) => id === serviceId);
  const free = useFreeSlots(tradesperson.id, serviceId, address);
  // A request takes its own slot off the list, even if its reply is lost and it has to be sent again.
  const maybeTaken = request.variables?.serviceId === serviceId ? sentSlot : undefined;
  const slot = [...(free.data?.slots ?? []), maybeTaken].find((offered) => offered?.start === start.value);
  const isFolded = !!service && !!slot && !changingTime;

  // After a render, so that the guard below has let go.
  const bookedId = request.data?.id;
  useEffect(() => {
    if (bookedId) router.replace(`/booking/${bookedId}`);
  }, [bookedId]);

  const send = submitTo(async (values) => {
    const { phone } = values;
    if (asksForPhone && (phone || user.phone)) await savePhone.mutateAsync({ body: { phone, region } });
    setSentSlot(slot);
    await request.mutateAsync(toRequest(values), {
      onError: (error) => failedWith(error, 'slot_taken', 'slot_not_offered') && setValue('slotStart', ''),
    });
  });

  // Folding or unfolding the calendar moves everything below it.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [isFolded]);
  const setStart = start.onChange;
  const chooseTime = useCallback(
    (chosen: string): void => {
      setStart(chosen);
      setChangingTime(false);
      clearErrors('root');
    },
    [setStart, clearErrors],
  );

  function turnTo(otherId: string): void {
    const { tradespersonId, serviceId, slotStart, ...job } = getValues();
    onTurnTo(otherId, job);
  }

  const noTime = errors.slotStart && t('calendar.chooseTime');
  const problem = errors.root?.message ?? noTime ?? (errors.address && t('address.needed'));
  const footer = (
    <>
      <Banner tone="danger" message={problem} />
      {isFolded && !problem && <WhatToExpect tradesperson={tradesperson} />}
      {free.data?.whyNone && !slot ? (
        <FindSomeoneElse insteadOf={tradesperson} address={address} onChoose={turnTo} />
      ) : (
        <Button
          label={t('calendar.request')}
          busy={formState.isSubmitting || !!bookedId}
          disabled={!online || uploading}
          onPress={send}
        />
      )}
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
      {isFolded ? (
        <ChosenSlot
          tradesperson={tradesperson}
          service={service}
          slot={slot}
          onChangeService={(id) => setValue('serviceId', id)}
          onChangeTime={() => setChangingTime(true)}
        />
      ) : (
        <>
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
          <Loaded query={free} skeleton={<Skeleton count={start.value ? 1 : 3} />}>
            {({ slots, timezone, whyNone }) =>
              whyNone ? (
                <NoSlots why={whyNone} />
              ) : (
                <SlotPicker
                  slots={slots}
                  timezone={timezone}
                  value={start.value}
                  onChange={chooseTime}
                  error={start.value && !slot ? t('calendar.timeGone') : noTime}
                />
              )
            }
          </Loaded>
        </>
      )}
      <JobFields
        control={control}
        serviceArea={tradesperson}
        asksForPhone={asksForPhone}
        onUploading={setUploading}
      />
      <LeaveGuard
        when={!bookedId && !!(dirtyFields.description || dirtyFields.photoUrls || carried?.description)}
      />
    </Screen>
  );
}

function WhatToExpect({ tradesperson }: { tradesperson: Tradesperson }): ReactNode {
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  const { timeToAnswer } = tradesperson.reliability;
  const duration = timeToAnswer && formats.duration(roughly(timeToAnswer.medianMinutes));
  return (
    <Text variant="small" color="muted">
      {duration && `${t('calendar.answersWithin', { duration })} `}
      {t('calendar.nothingToPay')}
    </Text>
  );
}
