import * as z from 'zod';
import { BOOKING_STATUSES } from '../rules/booking-status';
import { ROLES } from '../rules/roles';
import { localTimeOut } from './fields';

const place = z
  .object({ unit: z.enum(['day', 'visit', 'look']), nth: z.number(), of: z.number() })
  .describe('Such as day 2 of 3. Null for one that fell through, or is the only one left.');
export type PlaceInSeries = z.infer<typeof place>;

const visitInSeries = z.object({
  id: z.string(),
  status: z.enum(BOOKING_STATUSES),
  localStart: localTimeOut,
  localEnd: localTimeOut,
  place: place.nullable(),
});
export type VisitInSeries = z.infer<typeof visitInSeries>;

/** How a booking stands among the other visits of its job. */
export const series = z.object({
  place: place.nullable(),
  isLast: z.boolean().describe('No later visit is booked or has been made.'),
  total: z.number().describe('The job’s visits, whatever their status.'),
  toCome: z.number().describe('Those that are requested or confirmed.'),
  open: z.number().describe('Those to come or in progress.'),
  completed: z.number().describe('Not counting a visit to look.'),
  nearby: z.array(visitInSeries).describe('Up to five visits in order, with this one among them.'),
  noShows: z
    .array(z.object({ bookingId: z.string(), side: z.enum(ROLES) }))
    .optional()
    .describe(
      'The visits with a no-show report that can still be disputed, and who is said to have been absent.',
    ),
  revision: z.number().describe('Rises whenever one of the visits is added, moves or changes status.'),
});
export type Series = z.infer<typeof series>;
