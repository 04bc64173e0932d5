import { accountApi } from '@tradesman/contract/api/account';
import type { Slot } from '@tradesman/contract/api/availability';
import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import { roughly } from '@tradesman/contract/rules/profile';
import { router } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useUserChange } from '../../../data/account';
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
import { Section } from '../../../ui/section';
import { Skeleton } from '../../../ui/skeleton';
import { Text } from '../../../ui/text';
import { SlotPicker } from '../../diary/slot-picker';
import { ServiceRows } from '../../people/service-rows';
import { NoSlots } from '../tradesperson/next-free-times';
import { useOfferedSlots } from '../tradesperson/use-offered-slots';
import { bookingForm, toRequest, type BookingValues, type CarriedJob } from './booking-values';
import { ChosenSlot } from './chosen-slot';
import { DoubtsSheet, TermsChanged } from './doubts-sheet';
import { FindSomeoneElse } from './find-someone-else';
import { JobFields } from './job-fields';
import { useDoubts } from './use-doubts';

interface BookingFormProps {
  tradesperson: Tradesperson;
  bookable: boolean;
  firstValues: Partial<BookingValues>;
  /** What was filled in for someone who could not take the job. */
  carried: CarriedJob['values'] | undefined;
  earlierServiceName: string | undefined;
  onTurnTo: (tradespersonId: string, serviceId: string | undefined, job: CarriedJob) => void;
  onRefresh: () => Promise<unknown>;
}

export function BookingForm(props: BookingFormProps): ReactNode {
  const { tradesperson, firstValues, carried, onTurnTo, onRefresh } = props;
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
  const [asking, setAsking] = useState(false);
  const [sentSlot, setSentSlot] = useState<Slot>();
  const { control, formState, submitTo, getValues, setValue } = useSchemaForm(bookingForm, {
    ...firstValues,
    ...carried,
  });
  const { errors, dirtyFields } = formState;
  const address = useWatch({ control, name: 'address' });
  const { value: serviceId, onChange: setServiceId } = useController({ control, name: 'serviceId' }).field;
  const { field: start } = useController({ control, name: 'slotStart' });

  const service = tradesperson.services.find(({ id }) => id === serviceId);
  const free = useOfferedSlots(tradesperson.id, service?.id, address);
  const bookable = props.bookable && free.data?.whyNone !== 'not_bookable';
  // A request takes its own slot off the list, even if its reply is lost and it has to be sent again.
  const maybeTaken = request.variables?.serviceId === serviceId ? sentSlot : undefined;
  const slot = [...(free.data?.slots ?? []), maybeTaken].find((offered) => offered?.start === start.value);
  const isOnOffer = bookable && !!service;
  const isFolded = isOnOffer && !!slot && !changingTime;
  const doubts = useDoubts({ service, slot, address });
  const isInDoubt = !!(doubts.change ?? doubts.otherBooking);

  // After a render, so that the guard below has let go.
  const bookedId = request.data?.id;
  useEffect(() => {
    if (bookedId) router.replace(`/booking/${bookedId}`);
  }, [bookedId]);

  async function send(values: BookingValues): Promise<void> {
    if (!service) return;
    const { phone } = values;
    if (asksForPhone && (phone || user.phone)) await savePhone.mutateAsync({ body: { phone, region } });
    setSentSlot(slot);
    await request.mutateAsync(toRequest(values, service), { onError: recoverFrom });
  }

  function recoverFrom(error: Error): void {
    if (failedWith(error, 'slot_taken', 'slot_not_offered')) setValue('slotStart', '');
    if (!failedWith(error, 'offer_changed')) return;
    // Any refusal has the profile and slots read again, which brings the new terms to ask about.
    setSentSlot(undefined);
    setAsking(true);
  }

  const sendOrAsk = submitTo(async (values) => {
    if (!isInDoubt) await send(values);
    else if (slot) setAsking(true);
    else setValue('slotStart', '', { shouldValidate: true });
  });

  function acceptAndSend(): void {
    doubts.accept();
    setAsking(false);
    submitTo(send)();
  }

  // Folding or unfolding the calendar moves everything below it.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [isFolded, isOnOffer]);
  const setStart = start.onChange;
  const chooseTime = useCallback(
    (chosen: string): void => {
      setStart(chosen);
      setChangingTime(false);
      setAsking(false);
    },
    [setStart],
  );

  const serviceName = doubts.seen?.name ?? props.earlierServiceName;
  function turnTo(otherId: string, fittingId: string | undefined): void {
    const { tradespersonId, serviceId, slotStart, ...values } = getValues();
    onTurnTo(otherId, fittingId, { values, serviceName });
  }

  const noTime = errors.slotStart && t('calendar.chooseTime');
  // Once the form itself shows what has changed, the server's refusal would only repeat it.
  const isExplained = !isOnOffer || (doubts.change && failedWith(request.error, 'offer_changed'));
  const refusal = isExplained ? undefined : errors.root?.message;
  const problem = refusal ?? noTime ?? (errors.address && t('address.needed'));
  const footer = (
    <>
      <Banner tone="danger" message={problem} />
      {bookable && doubts.change && <TermsChanged {...doubts.change} />}
      {isFolded && !problem && !doubts.change && <WhatToExpect tradesperson={tradesperson} />}
      {!isOnOffer || (free.data?.whyNone && !slot) ? (
        <FindSomeoneElse
          insteadOf={tradesperson}
          serviceName={serviceName}
          control={control}
          variant={bookable && !service ? 'secondary' : 'primary'}
          onChoose={turnTo}
        />
      ) : (
        <Button
          label={t('calendar.request')}
          busy={formState.isSubmitting || !!bookedId}
          disabled={!online || uploading}
          onPress={sendOrAsk}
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
      onRefresh={() => Promise.all([onRefresh(), free.refetch()])}
    >
      {!bookable && <NoSlots why="not_bookable" />}
      {bookable && !service && (
        <Section title={t('calendar.whichService')}>
          <Banner announce tone="waiting" message={serviceId && t('calendar.serviceGone')} />
          <ServiceRows services={tradesperson.services} onPress={({ id }) => setServiceId(id)} />
        </Section>
      )}
      {isFolded && (
        <ChosenSlot
          tradesperson={tradesperson}
          service={service}
          slot={slot}
          onChangeService={setServiceId}
          onChangeTime={() => setChangingTime(true)}
        />
      )}
      {isOnOffer && !isFolded && (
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
      {asking && isInDoubt && slot && (
        <DoubtsSheet doubts={doubts} onAccept={acceptAndSend} onClose={() => setAsking(false)} />
      )}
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
