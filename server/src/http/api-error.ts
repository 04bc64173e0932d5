import type { ErrorCode } from '@tradesman/contract/api/errors';
import type { FieldFaults } from '@tradesman/contract/text/field-faults';
import type { Translated } from '@tradesman/contract/text/language';

interface Details {
  /** In place of the code's usual message. */
  message?: Translated;
  fields?: Record<string, Translated | string>;
  retryAfterSeconds?: number;
}

/** A refusal that the caller is told about. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: Details = {},
  ) {
    super(code);
  }
}

export function invalidField(field: string, message: Translated): ApiError {
  return new ApiError('invalid', { message, fields: { [field]: message } });
}

/** Refuses the first of them, if there is one. */
export function refuseFaults(faults: FieldFaults): void {
  for (const [field, message] of Object.entries(faults)) if (message) throw invalidField(field, message);
}

/** Fits Kysely's `executeTakeFirstOrThrow`. */
export const notFound = (): ApiError => new ApiError('not_found');
