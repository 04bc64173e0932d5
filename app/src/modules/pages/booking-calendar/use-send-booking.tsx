import type { UseQueryResult } from '@tanstack/react-query';
import type { FreeSlots, Slot } from '@tradesman/contract/api/availability';
import type { Service, Tradesperson } from '@tradesman/contract/api/tradespeople';
import { router } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRequestBooking } from '../../../data/bookings';
import { failedWith } from '../../../data/client';
import { useUserIfAny } from '../../../data/session';
import type { SchemaForm } from '../../../data/use-schema-form';
import { dotted, useFormats } from '../../../text/formats';
import type { Address } from '../../places/address';
import { toRequest, type BookingValues, type GuestBooking } from './booking-values';
import { DoubtsSheet } from './doubts-sheet';
import { useDoubts, type Doubts } from './use-doubts';
import { useAskForAccount, useSendOnResuming, type Resumed } from './use-guest-request';
import type { JobPreparation } from './use-job-preparation';

interface Situation extends Pick<JobPreparation, 'prepare'> {
  tradesperson: Tradesperson;
  service: Service | undefined;
  address: Address | undefined;
  free: UseQueryResult<FreeSlots>;
  /** The tradesperson takes bookings, and still offers the service. */
  isOnOffer: boolean;
  resumed: Resumed<GuestBooking> | null;
}

interface BookingSender {
  /** The chosen time, for as long as it can be requested. */
  slot: Slot | undefined;
  doubts: Doubts;
  submit: () => void;
  isBusy: boolean;
  isSent: boolean;
  refusal: string | undefined;
  /** The sheet that asks about the doubts. */
  question: ReactNode;
  dropQuestion: () => void;
}

/** Takes the form from its button to the booking's screen, by way of signing in or a question if need be. */
export function useSendBooking(
  form: SchemaForm<BookingValues, BookingValues>,
  situation: Situation,
): BookingSender {
  const { control, formState, submitTo, setValue } = form;
  const { tradesperson, service, address, free, isOnOffer, resumed, prepare } = situation;
  const formats = useFormats();
  const user = useUserIfAny();
  const request = useRequestBooking();
  const askForAccount = useAskForAccount<GuestBooking>(`/book/${tradesperson.id}`);
  const [serviceId, start] = useWatch({ control, name: ['serviceId', 'slotStart'] });
  const { errors, isSubmitting } = formState;

  // A request takes its own slot off the list, even if its reply is lost and it has to be sent again.
  const [sentSlot, setSentSlot] = useState<Slot>();
  const maybeTaken = request.variables?.serviceId === serviceId ? sentSlot : undefined;
  const slot = [...(free.data?.slots ?? []), maybeTaken].find((offered) => offered?.start === start);

  const doubts = useDoubts({ service, slot, address }, resumed?.seen);
  const isInDoubt = !!(doubts.change ?? doubts.otherBooking);
  const [asking, setAsking] = useState(false);
  const dropQuestion = useCallback(() => setAsking(false), []);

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

  const submit = submitTo(async (values) => {
    // Nobody should make an account for a time that is known to have gone.
    if (!isInDoubt && (user || slot)) await send(values);
    else if (slot) setAsking(true);
    else setValue('slotStart', '', { shouldValidate: true });
  });

  function acceptAndSend(): void {
    doubts.accept();
    dropQuestion();
    submitTo(send)();
  }

  // If a guest's time or service has gone while they signed in, the form says so instead.
  const isResuming = useSendOnResuming(
    resumed,
    () => isOnOffer && slot && submit(),
    free.isFetched && doubts.areKnown,
  );

  // After a render, so that the form's guard has let go.
  const bookedId = request.data?.id;
  useEffect(() => {
    if (bookedId) router.replace(`/booking/${bookedId}`);
  }, [bookedId]);

  // Once the form itself shows what has changed, the server's refusal would only repeat it.
  const isExplained = !isOnOffer || (doubts.change && failedWith(request.error, 'offer_changed'));
  return {
    slot,
    doubts,
    submit,
    isBusy: isResuming || isSubmitting || !!bookedId,
    isSent: !!bookedId,
    refusal: isExplained ? undefined : errors.root?.message,
    question: asking && isInDoubt && slot && (
      <DoubtsSheet doubts={doubts} onAccept={acceptAndSend} onClose={dropQuestion} />
    ),
    dropQuestion,
  };
}
