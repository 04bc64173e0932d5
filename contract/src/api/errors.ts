import * as z from 'zod';

export const ERROR_STATUS = {
  invalid: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  forbidden: 403,
  not_found: 404,
  slot_taken: 409,
  busy: 409,
  email_taken: 409,
  wrong_status: 409,
  already_reviewed: 409,
  offer_changed: 409,
  too_large: 413,
  unsupported_type: 415,
  slot_not_offered: 422,
  outside_area: 422,
  reason_required: 422,
  review_closed: 422,
  too_many_open_requests: 422,
  bad_code: 422,
  proof_required: 422,
  unreadable: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReply = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string().describe('In the language of Accept-Language.'),
    fields: z
      .record(z.string(), z.string())
      .optional()
      .describe('A message for each faulty field, by its dotted path.'),
  }),
});
export type ErrorReply = z.infer<typeof errorReply>;
