import * as z from 'zod';
import { databaseUrl } from './database-url';

type Environment = Record<string, string | undefined>;

/** Each variable's schema describes what it must be. An empty variable counts as not set. */
export function readVariables<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const given = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path: [name], message }) => {
    if (typeof name !== 'string') return message;
    const { description } = schema.shape[name] as z.ZodType;
    return given[name] ? `${name} must be ${description}.` : `${name} is not set. It must be ${description}.`;
  });
  throw new Error([...new Set(faults)].join('\n'));
}

/** For the commands, which need no other setting. */
export function readDatabaseUrl(environment: Environment): string {
  return readVariables(z.object({ DATABASE_URL: databaseUrl }), environment).DATABASE_URL;
}
