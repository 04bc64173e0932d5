import type { Endpoint } from '@tradesman/contract/api/endpoint';
import { fault } from '@tradesman/contract/text/field-faults';
import type { Translated } from '@tradesman/contract/text/language';
import type * as z from 'zod';

/** A rule that needs a library too large for the app, and so cannot be in the contract. */
export interface BodyCheck<Body> {
  /** Those that `holds` reads. A fault is put on the first. */
  fields: (keyof Body & string)[];
  holds: (body: Body) => boolean;
  message: Translated;
}

/** Adds a rule to an endpoint's schema, so that its fault is named together with any others. */
export function withCheck<Body, E extends Endpoint & { body: z.ZodType<Body> }>(
  endpoint: E,
  { fields, holds, message }: BodyCheck<Body>,
): E {
  const concerns = ({ path = [] }: z.core.$ZodRawIssue): boolean =>
    path.length === 0 || fields.some((field) => field === path[0]);
  const body = endpoint.body.refine(holds, {
    ...fault(message, fields.slice(0, 1)),
    when: ({ issues }) => !issues.some(concerns),
  });
  return { ...endpoint, body };
}
