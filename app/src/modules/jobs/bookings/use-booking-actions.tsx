import { useQueryClient } from '@tanstack/react-query';
import type { Booking } from '@tradesman/contract/api/bookings';
import { isEarlyToStart, isOverdue } from '@tradesman/contract/rules/booking-state';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listedInProgress } from '../../../data/booking-lists';
import { useRequestClash } from '../../../data/clashes';
import { useOnline } from '../../../data/connection';
import { useNow, useUser } from '../../../data/session';
import { showToast } from '../../../ui/toast';
import { useBusy } from '../../../ui/use-busy';
import { useJustChanged } from '../../../ui/use-just-changed';
import { partEndedBy } from '../visits/part-ended';
import type { Action } from './action-button';
import { ActionSheet, type Question } from './action-sheet';
import { offersFor, type Offer, type OfferedEvent } from './offers';
import { useSendTransition } from './use-send-transition';

export interface BookingActions {
  /** What the transition table lets the user do now. */
  open: Partial<Record<OfferedEvent, Action>>;
  /** The booking has just changed, so what took a button's place cannot be tapped yet. */
  isSettling: boolean;
  /** The sheet that asks first. Render it once, wherever the buttons are. */
  question: ReactNode;
}

export function useBookingActions(booking: Booking): BookingActions {
  const { t } = useTranslation(['actions', 'visits']);
  const { role } = useUser();
  const now = useNow();
  const online = useOnline();
  const client = useQueryClient();
  const { send, isPending } = useSendTransition(booking);
  const findClash = useRequestClash(booking).check;
  const [pressed, setPressed] = useState<OfferedEvent>();
  const [asked, setAsked] = useState<Question>();
  const isSettling = useJustChanged(booking.statusHistory.length);
  const hasJustSetOff = useJustChanged(booking.localSetOff);
  const [isChecking, confirm] = useBusy((offer: Offer) =>
    findClash().then(
      (clash) => (clash ? setAsked({ offer, booking, clash }) : send(offer)),
      (error: Error) => showToast('error', error.message),
    ),
  );
  const isSending = isPending || isChecking;

  function press(offer: Offer): void {
    const { ask, event } = offer;
    const unfinished = event === 'started' ? listedInProgress(client, booking.id) : undefined;
    const isPlainStart = event === 'started' && !unfinished && !isEarlyToStart(booking, now);
    // It can be undone where it was tapped.
    const isPlainComplete =
      event === 'completed' &&
      role === 'tradesperson' &&
      now >= new Date(booking.slotStart) &&
      !partEndedBy(event, booking) &&
      !isOverdue(booking, now);
    const isPlainUndo = ask === 'undo' && event !== 'cancelled';
    setPressed(event);
    if (event === 'confirmed') void confirm(offer);
    else if (isPlainStart || isPlainComplete || isPlainUndo) send(offer);
    else setAsked({ offer, booking, unfinished });
  }

  const dropped = partEndedBy('cancelled', booking)?.part;
  const toAction = (offer: Offer): Action => ({
    label: dropped && offer.event === 'cancelled' ? t(`visits:drop.${dropped}`) : t(`label.${offer.event}`),
    busy: isSending && pressed === offer.event,
    disabled: !online || isSettling || hasJustSetOff || (isSending && pressed !== offer.event),
    onPress: () => press(offer),
  });
  const open = Object.fromEntries(
    offersFor(booking, role, now).map((offer) => [offer.event, toAction(offer)]),
  );
  return {
    open,
    isSettling,
    question: asked && (
      <ActionSheet {...asked} isOffered={asked.offer.event in open} onClose={() => setAsked(undefined)} />
    ),
  };
}
