import { DatabaseUnavailable } from '../db/unavailable';

/** What to tell whoever ran a command that could not do its work. */
export function explainFailure(error: unknown): string {
  if (error instanceof DatabaseUnavailable)
    return `Check DATABASE_URL, and that PostgreSQL is running: ${explainFailure(error.cause)}`;
  // A host with several addresses fails once for each.
  if (error instanceof AggregateError) return explainFailure(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
