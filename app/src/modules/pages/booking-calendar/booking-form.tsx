import type { Slot } from '@tradesman/contract/api/availability';
import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import { router } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useRequestBooking } from '../../../data/bookings';
import { failedWith } from '../../../data/client';
import { useOnline } from '../../../data/connection';
import { useUserIfAny } from '../../../data/session';
import { useSchemaForm } from '../../../data/use-schema-form';
import { dotted, useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { FormChoiceChips } from '../../../ui/form-fields';
import { LeaveGuard } from '../../../ui/leave-guard';
import { Loaded } from '../../../ui/loaded';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Skeleton } from '../../../ui/skeleton';
import { SlotPicker } from '../../diary/slot-picker';
import { ServiceRows } from '../../people/service-rows';
import { NoSlots } from '../tradesperson/next-free-times';
import { useBackToProfile } from '../tradesperson/use-back-to-profile';
import { useOfferedSlots } from '../tradesperson/use-offered-slots';
import {
  bookingForm,
  jobControlOf,
  toRequest,
  type BookingValues,
  type CarriedJob,
  type GuestBooking,
} from './booking-values';
import { ChosenSlot } from './chosen-slot';
import { DoubtsSheet, TermsChanged } from './doubts-sheet';
import { FindSomeoneElse } from './find-someone-else';
import { JobFields } from './job-fields';
import { useDoubts } from './use-doubts';
import { useAskForAccount, type Resumed } from './use-guest-request';
import { useJobPreparation } from './use-job-preparation';
import { WhatToExpect } from './what-to-expect';

interface BookingFormProps {
  tradesperson: Tradesperson;
  bookable: boolean;
  firstValues: Partial<BookingValues>;
  /** What was filled in as a guest, or for someone who could not take the job. */
  carried: CarriedJob['values'] | undefined;
  resumed: Resumed<GuestBooking> | null;
  earlierServiceName: string | undefined;
  onTurnTo: (tradespersonId: string, serviceId: string | undefined, job: CarriedJob) => void;
  onRefresh: () => Promise<unknown>;
}

export function BookingForm(props: BookingFormProps): ReactNode {
  const { tradesperson, firstValues, carried, resumed, onTurnTo, onRefresh } = props;
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  const online = useOnline();
  const user = useUserIfAny();
  const request = useRequestBooking();
  const askForAccount = useAskForAccount<GuestBooking>(`/book/${tradesperson.id}`);
  const goBack = useBackToProfile(tradesperson.id);
  const scroller = useRef<ScrollView>(null);
  const { asksForPhone, prepare } = useJobPreparation(carried?.phone);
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
  // The calendar reopens on the day of a time that was lost.
  const [lastChosen, setLastChosen] = useState(start.value);
  if (start.value && start.value !== lastChosen) setLastChosen(start.value);

  const service = tradesperson.services.find(({ id }) => id === serviceId);
  const free = useOfferedSlots(tradesperson.id, service?.id, address);
  const bookable = props.bookable && free.data?.whyNone !== 'not_bookable';
  // A request takes its own slot off the list, even if its reply is lost and it has to be sent again.
  const maybeTaken = request.variables?.serviceId === serviceId ? sentSlot : undefined;
  const slot = [...(free.data?.slots ?? []), maybeTaken].find((offered) => offered?.start === start.value);
  const isOnOffer = bookable && !!service;
  const isFolded = isOnOffer && !!slot && !changingTime;
  const doubts = useDoubts({ service, slot, address }, resumed?.seen);
  const isInDoubt = !!(doubts.change ?? doubts.otherBooking);

  // After a render, so that the guard below has let go.
  const bookedId = request.data?.id;
  useEffect(() => {
    if (bookedId) router.replace(`/booking/${bookedId}`);
  }, [bookedId]);

  async function send(values: BookingValues): Promise<void> {
    if (!service) return;
    if (!user) {
      const when = slot && formats.dateAndTime(slot.localStart);
      return askForAccount({ values, seen: service }, dotted(tradesperson.displayName, when));
    }
    const photoUrls = await prepare(values);
    setValue('photoUrls', photoUrls);
    setSentSlot(slot);
    await request.mutateAsync(toRequest({ ...values, photoUrls }, service), { onError: recoverFrom });
  }

  function recoverFrom(error: Error): void {
    if (failedWith(error, 'slot_taken', 'slot_not_offered')) setValue('slotStart', '');
    if (!failedWith(error, 'offer_changed')) return;
    // Any refusal has the profile and slots read again, which brings the new terms to ask about.
    setSentSlot(undefined);
    setAsking(true);
  }

  const sendOrAsk = submitTo(async (values) => {
    // Nobody should make an account for a time that is known to have gone.
    if (!isInDoubt && (user || slot)) await send(values);
    else if (slot) setAsking(true);
    else setValue('slotStart', '', { shouldValidate: true });
  });

  // The guest has pressed the button already. If their time or service has gone since, the form says so instead.
  const sendsAtOnce = !!user && !!resumed?.sendsAtOnce;
  const [resuming, setResuming] = useState(sendsAtOnce);
  if (resuming && (!online || (free.isFetched && doubts.areKnown))) setResuming(false);
  const resume = useEffectEvent(() => sendsAtOnce && online && isOnOffer && slot && sendOrAsk());
  useEffect(() => {
    if (!resuming) resume();
  }, [resuming]);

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

  const isTimeGone =
    isOnOffer && !!start.value && !slot && !!free.data?.slots.length && !free.isPlaceholderData;
  const noTime = isTimeGone ? t('calendar.timeGone') : errors.slotStart && t('calendar.chooseTime');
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
          label={t(tradesperson.confirmsAtOnce ? 'calendar.book' : 'calendar.request')}
          busy={resuming || formState.isSubmitting || !!bookedId}
          disabled={!online || uploading}
          onPress={sendOrAsk}
        />
      )}
    </>
  );
  return (
    <Screen
      back={goBack}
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
                  opensAt={lastChosen}
                  onChange={chooseTime}
                  error={noTime}
                />
              )
            }
          </Loaded>
        </>
      )}
      <JobFields
        control={jobControlOf(control)}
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
