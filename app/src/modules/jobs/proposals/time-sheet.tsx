import type { Booking } from '@tradesman/contract/api/bookings';
import { instant } from '@tradesman/contract/api/fields';
import { proposalsApi } from '@tradesman/contract/api/proposals';
import { dateOf, todayAt } from '@tradesman/contract/text/local-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useOtherTimes } from '../../../data/availability';
import { useTimeChecks } from '../../../data/planning';
import { useNow, useUser } from '../../../data/session';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { SaveSheet } from '../../../editing/save-sheet';
import { Banner } from '../../../ui/banner';
import { bindToForm } from '../../../ui/form-fields';
import { Loaded } from '../../../ui/loaded';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { AnyTimePicker, type DateAndTime } from '../../diary/any-time-picker';
import { SlotPicker } from '../../diary/slot-picker';
import { TimeVerdict } from '../../diary/time-verdict';
import { useBookingWords } from '../bookings/use-booking-words';

interface TimeSheetProps {
  booking: Booking;
  onClose: () => void;
}

const timeForm = z.object({ slotStart: instant });
const FormSlotPicker = bindToForm(SlotPicker);

export function TimeSheet({ booking, onClose }: TimeSheetProps): ReactNode {
  const { t } = useTranslation('proposals');
  const isTradesperson = useUser().role === 'tradesperson';
  const today = todayAt(booking.localStart, useNow());
  const { displayName: name } = useBookingWords(booking).other;
  const freeSlots = useOtherTimes(booking.id);
  // Set while the tradesperson picks a time of their own in place of a free slot.
  const [anyTime, setAnyTime] = useState<DateAndTime>();
  const { id: bookingId, durationMinutes } = booking;
  const [check] = useTimeChecks(anyTime ? [{ ...anyTime, bookingId, durationMinutes }] : []);
  const { control, formState, reset, setValue, submitTo } = useSchemaForm(timeForm, { slotStart: '' });
  const { mutateAsync } = useSend(proposalsApi.propose, SHOWS_OWN_ERRORS);
  const propose = submitTo((body) => mutateAsync({ params: { id: bookingId }, body }).then(onClose));

  function pick(time: DateAndTime | undefined): void {
    setAnyTime(time);
    reset();
  }

  const bookedDate = dateOf(booking.localStart);
  const startingPoint = {
    date: bookedDate < today ? today : bookedDate,
    startTime: booking.localStart.slice(11, 16),
  };
  const checked = check?.data;
  const canSendAnyTime = !!checked && !checked.refusal && checked.start !== booking.slotStart;
  return (
    <SaveSheet
      title={t('proposeTime')}
      formState={formState}
      saveLabel={t(checked?.clash && !checked.refusal ? 'sendAnyway' : 'send')}
      disabled={!!anyTime && !canSendAnyTime}
      notice={check && <TimeVerdict query={check} timezone={booking.timezone} />}
      onSave={() => {
        if (checked) setValue('slotStart', checked.start);
        propose();
      }}
      onClose={onClose}
    >
      <Text color="muted">
        {t(isTradesperson && booking.status === 'requested' ? 'confirmsHint' : 'timeHint', { name })}
      </Text>
      <Banner
        tone="waiting"
        message={booking.openProposals.some(({ slotStart }) => slotStart) && t('replacesTime')}
      />
      {isTradesperson && (
        <SegmentedControl
          label={t('chooseFrom')}
          value={anyTime ? 'any' : 'free'}
          options={[
            { value: 'free', label: t('freeSlots') },
            { value: 'any', label: t('anyTime.title') },
          ]}
          onChange={(source) => pick(source === 'any' ? (anyTime ?? startingPoint) : undefined)}
        />
      )}
      {anyTime ? (
        <AnyTimePicker today={today} value={anyTime} onChange={pick} />
      ) : (
        <Loaded query={freeSlots}>
          {({ slots }) => (
            <FormSlotPicker control={control} name="slotStart" slots={slots} timezone={booking.timezone} />
          )}
        </Loaded>
      )}
    </SaveSheet>
  );
}
