import type { Slot } from '@tradesman/contract/api/availability';
import type { Booking } from '@tradesman/contract/api/bookings';
import type { Service } from '@tradesman/contract/api/tradespeople';
import { termsDiffer } from '@tradesman/contract/rules/service-terms';
import { useState } from 'react';
import { useBookings } from '../../../data/bookings';
import { useReadOn } from '../../../data/use-read-on';
import { fold } from '../../../text/fold';
import { itemsOf } from '../../../ui/paged-list';
import { addressText, type Address } from '../../places/address';

interface Chosen {
  service: Service | undefined;
  slot: Slot | undefined;
  address: Address | undefined;
}

export interface Doubts {
  /** The service as it was when chosen or last accepted. It outlasts the service's removal. */
  seen: Service | undefined;
  change: { was: Service; now: Service } | undefined;
  /** With someone else, at the same time and address. */
  otherBooking: Booking | undefined;
  /** False while the customer's other bookings are being read. */
  areKnown: boolean;
  accept: () => void;
}

/** What the customer has to accept before their request is sent. */
export function useDoubts(chosen: Chosen, seenAsGuest: Service | undefined): Doubts {
  const { service } = chosen;
  const [seen, setSeen] = useState(seenAsGuest ?? service);
  if (service && service.id !== seen?.id) setSeen(service);
  const { other, isKnown } = useOtherBooking(chosen);
  const [acceptedId, setAcceptedId] = useState<string>();

  return {
    seen,
    change: seen && service && termsDiffer(seen, service) ? { was: seen, now: service } : undefined,
    otherBooking: other?.id === acceptedId ? undefined : other,
    areKnown: isKnown,
    accept() {
      setSeen(service);
      setAcceptedId(other?.id);
    },
  };
}

function useOtherBooking({ service, slot, address }: Chosen): { other?: Booking; isKnown: boolean } {
  const list = useBookings('upcoming');
  const upcoming = itemsOf(list.data);
  const lastStart = upcoming.at(-1)?.slotStart ?? '';
  const readsOn = useReadOn(list, !!slot && lastStart < slot.end);

  const isKnown = list.isError || (!!list.data && list.fetchStatus === 'idle' && !readsOn);
  if (!service || !slot || !address) return { isKnown };
  const other = upcoming.find(
    (booking) =>
      booking.tradespersonId !== service.tradespersonId &&
      booking.slotStart < slot.end &&
      slot.start < booking.slotEnd &&
      isAt(booking, address),
  );
  return { other, isKnown };
}

/** A position alone tells only if it is the door's own, since a whole street or town may share any other. */
function isAt({ addressLine, exactPosition, lat, lon }: Booking, address: Address): boolean {
  const isSamePin = exactPosition && lat === address.lat && lon === address.lon;
  return isSamePin || fold(addressLine ?? '') === fold(addressText(address));
}
