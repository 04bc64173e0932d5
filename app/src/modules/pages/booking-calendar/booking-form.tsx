import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useOnline } from '../../../data/connection';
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
  type BookingValues,
  type CarriedJob,
  type GuestBooking,
} from './booking-values';
import { ChosenSlot } from './chosen-slot';
import { TermsChanged } from './doubts-sheet';
import { FindSomeoneElse } from './find-someone-else';
import { JobFields } from './job-fields';
import type { Resumed } from './use-guest-request';
import { useJobPreparation } from './use-job-preparation';
import { useSendBooking } from './use-send-booking';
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
  const goBack = useBackToProfile(tradesperson.id);
  const scroller = useRef<ScrollView>(null);
  const { asksForPhone, prepare } = useJobPreparation(carried?.phone);
  const [uploading, setUploading] = useState(false);
  const [changingTime, setChangingTime] = useState(false);

  const form = useSchemaForm(bookingForm, { ...firstValues, ...carried });
  const { control } = form;
  const { errors, dirtyFields } = form.formState;
  const address = useWatch({ control, name: 'address' });
  const { value: serviceId, onChange: setServiceId } = useController({ control, name: 'serviceId' }).field;
  const { field: start } = useController({ control, name: 'slotStart' });
  // The calendar reopens on the day of a time that was lost.
  const [lastChosen, setLastChosen] = useState(start.value);
  if (start.value && start.value !== lastChosen) setLastChosen(start.value);

  const service = tradesperson.services.find(({ id }) => id === serviceId);
  const free = useOfferedSlots(tradesperson.id, service?.id, address);
  const bookable = props.bookable && free.data?.whyNone !== 'not_bookable';
  const isOnOffer = bookable && !!service;
  const sender = useSendBooking(form, { tradesperson, service, address, free, isOnOffer, resumed, prepare });
  const { slot, doubts, dropQuestion } = sender;
  const isFolded = isOnOffer && !!slot && !changingTime;

  // Folding or unfolding the calendar moves everything below it.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [isFolded, isOnOffer]);
  const setStart = start.onChange;
  const chooseTime = useCallback(
    (chosen: string): void => {
      setStart(chosen);
      setChangingTime(false);
      dropQuestion();
    },
    [setStart, dropQuestion],
  );

  const serviceName = doubts.seen?.name ?? props.earlierServiceName;
  function turnTo(otherId: string, fittingId: string | undefined): void {
    const { tradespersonId, serviceId, slotStart, ...values } = form.getValues();
    onTurnTo(otherId, fittingId, { values, serviceName });
  }

  const isTimeGone =
    isOnOffer && !!start.value && !slot && !!free.data?.slots.length && !free.isPlaceholderData;
  const noTime = isTimeGone ? t('calendar.timeGone') : errors.slotStart && t('calendar.chooseTime');
  const problem = sender.refusal ?? noTime ?? (errors.address && t('address.needed'));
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
          busy={sender.isBusy}
          disabled={!online || uploading}
          onPress={sender.submit}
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
      {sender.question}
      <LeaveGuard
        when={!sender.isSent && !!(dirtyFields.description || dirtyFields.photoUrls || carried?.description)}
      />
    </Screen>
  );
}
