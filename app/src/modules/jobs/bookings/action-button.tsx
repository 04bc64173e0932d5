import type { Booking } from '@tradesman/contract/api/bookings';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { useBookingWords } from './use-booking-words';

/** Labelled ones, on a card or a booking. The rest of its actions are in the booking's menu. */
export const MAX_BUTTONS = 3;

/** Something that can be done with a booking, from a button or from its menu. */
export interface Action {
  label: string;
  onPress: () => unknown;
  busy?: boolean;
  disabled?: boolean;
}

interface ActionButtonProps extends Partial<
  Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'small' | 'grow'>
> {
  booking: Booking;
  /** Without one, nothing is drawn. */
  action: Action | undefined;
  /** Has screen readers name the job too. */
  inList?: boolean;
}

export function ActionButton({ booking, action, label, inList, ...look }: ActionButtonProps): ReactNode {
  const { spokenInList } = useBookingWords(booking);
  if (!action) return null;
  const shown = label ?? action.label;
  return (
    <Button {...action} {...look} label={shown} spokenLabel={inList ? spokenInList(shown) : undefined} />
  );
}
