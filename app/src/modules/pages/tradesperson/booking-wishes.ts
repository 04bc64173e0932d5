import type { Service } from '@tradesman/contract/api/tradespeople';

/** What a customer has chosen or typed so far. It travels from search to the profile and the form as route params. */
export type BookingWishes = { serviceId?: string; start?: string; description?: string };

/** Failing the one wished for, the shortest, as in search: it has a slot whenever any has. */
export function serviceToBook(services: Service[], id?: string): Service | undefined {
  return (
    services.find((service) => service.id === id) ??
    [...services].sort((a, b) => a.durationMinutes - b.durationMinutes)[0]
  );
}
