import type { Booking } from '@tradesman/contract/api/bookings';
import { instant } from '@tradesman/contract/api/fields';
import { proposalsApi } from '@tradesman/contract/api/proposals';
import { faultsFrom } from '@tradesman/contract/text/field-faults';
import type { Language } from '@tradesman/contract/text/language';
import { dateOf, todayAt } from '@tradesman/contract/text/local-time';
import { readPrice } from '@tradesman/contract/text/typed-price';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useOtherTimes } from '../../../data/availability';
import { useTimeChecks } from '../../../data/planning';
import { useNow, useUser } from '../../../data/session';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { SaveSheet } from '../../../editing/save-sheet';
import { useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { bindToForm, FormTextField } from '../../../ui/form-fields';
import { Loaded } from '../../../ui/loaded';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { AnyTimePicker, type DateAndTime } from '../../diary/any-time-picker';
import { SlotPicker } from '../../diary/slot-picker';
import { TimeVerdict } from '../../diary/time-verdict';
import { useBookingWords } from '../bookings/use-booking-words';

interface ProposalSheetProps {
  booking: Booking;
  onClose: () => void;
}

const timeForm = z.object({ slotStart: instant });
const FormSlotPicker = bindToForm(SlotPicker);

function priceForm(currency: string, language: Language): z.ZodType<{ price: number }, { price: string }> {
  return z
    .object({ price: z.string() })
    .superRefine(faultsFrom(({ price }) => ({ price: readPrice(price, currency, language).fault })))
    .transform(({ price }) => ({ price: readPrice(price, currency, language).amount }))
    .pipe(z.object({ price: z.number() }));
}

function usePropose({
  booking,
  onClose,
}: ProposalSheetProps): (terms: z.input<typeof proposalsApi.propose.body>) => Promise<void> {
  const { mutateAsync } = useSend(proposalsApi.propose, SHOWS_OWN_ERRORS);
  return (body) => mutateAsync({ params: { id: booking.id }, body }).then(onClose);
}

export function TimeSheet(props: ProposalSheetProps): ReactNode {
  const { booking, onClose } = props;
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
  const propose = submitTo(usePropose(props));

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

export function PriceSheet(props: ProposalSheetProps): ReactNode {
  const { booking, onClose } = props;
  const { t } = useTranslation('proposals');
  const schema = priceForm(booking.currency, useFormats().language);
  const { control, formState, submitTo } = useSchemaForm(schema, { price: '' });
  const propose = submitTo(usePropose(props));
  return (
    <SaveSheet
      title={t('proposePrice')}
      formState={formState}
      saveLabel={t('send')}
      onSave={propose}
      onClose={onClose}
    >
      <Banner
        tone="waiting"
        message={booking.openProposals.some(({ price }) => price !== null) && t('replacesPrice')}
      />
      <FormTextField
        control={control}
        name="price"
        label={t('price', { currency: booking.currency })}
        hint={t('priceHint', { name: booking.customer.displayName })}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={propose}
      />
    </SaveSheet>
  );
}
