import { pino, type DestinationStream, type Level, type Logger } from 'pino';
import { sqlState } from '../db/driver';

interface LoggedError {
  type: string;
  code?: unknown;
  /** A mail server's. */
  responseCode?: unknown;
  message?: string;
  stack?: string[];
  cause?: LoggedError;
}

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: undefined,
      // Fastify's own warnings carry the request, with its URL and the caller's address.
      serializers: { err: withoutPersonalData, req: () => undefined },
      hooks: {
        // Given an error and no message, pino would log the error's, and Fastify sometimes passes that itself.
        logMethod(args, write): void {
          const [fields, message] = args as [{ err?: Error } | undefined, ...unknown[]];
          if (fields?.err && (!message || message === fields.err.message)) write.call(this, fields, 'error');
          else write.apply(this, args);
        },
      },
    },
    destination,
  );
}

function withoutPersonalData(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    responseCode: 'responseCode' in error ? error.responseCode : undefined,
    message: namesOnlyCode(error) ? error.message : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : withoutPersonalData(error.cause),
  };
}

// Other messages can quote a row, an e-mail address or a request. These name a property, column or constraint.
function namesOnlyCode(error: Error): boolean {
  const isSlip = (error instanceof TypeError || error instanceof ReferenceError) && !('code' in error);
  return isSlip || /^(23|40|42)/.test(sqlState(error) ?? '');
}
