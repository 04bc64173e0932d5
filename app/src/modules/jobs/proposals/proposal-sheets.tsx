import type { Booking } from '@tradesman/contract/api/bookings';
import { instant } from '@tradesman/contract/api/fields';
import { proposalsApi } from '@tradesman/contract/api/proposals';
import { faultsFrom } from '@tradesman/contract/text/field-faults';
import type { Language } from '@tradesman/contract/text/language';
import { readPrice } from '@tradesman/contract/text/typed-price';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useOtherTimes } from '../../../data/availability';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { SaveSheet } from '../../../editing/save-sheet';
import { useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { bindToForm, FormTextField } from '../../../ui/form-fields';
import { Loaded } from '../../../ui/loaded';
import { Text } from '../../../ui/text';
import { SlotPicker } from '../../diary/slot-picker';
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
  const { other } = useBookingWords(booking);
  const times = useOtherTimes(booking.id);
  const { control, formState, submitTo } = useSchemaForm(timeForm, { slotStart: '' });
  const propose = submitTo(usePropose(props));
  return (
    <SaveSheet
      title={t('proposeTime')}
      formState={formState}
      saveLabel={t('send')}
      onSave={propose}
      onClose={onClose}
    >
      <Text color="muted">{t('timeHint', { name: other.displayName })}</Text>
      <Banner tone="waiting" message={booking.openProposal && t('replaces')} />
      <Loaded query={times}>
        {({ slots }) => (
          <FormSlotPicker control={control} name="slotStart" slots={slots} timezone={booking.timezone} />
        )}
      </Loaded>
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
      <Banner tone="waiting" message={booking.openProposal && t('replaces')} />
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
