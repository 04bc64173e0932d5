import type { Access, Endpoint } from '@tradesman/contract/api/endpoint';
import { errorReply } from '@tradesman/contract/api/errors';
import * as z from 'zod';
import { networkLimitOf } from './rate-limit';
import { successStatus } from './route';

const WHO_MAY_CALL: Record<Access, string> = {
  anyone: 'Needs no token.',
  guest: 'Needs no token, and takes one if there is one.',
  signed_in: 'For any account.',
  customer: 'For customers.',
  tradesperson: 'For tradespeople.',
  operator: 'For operators.',
};

/** Describes the very objects that check requests and answers, so the two cannot drift apart. */
export function openApiDocument(endpoints: Endpoint[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replaceAll(/:(\w+)/g, '{$1}');
    (paths[path] ??= {})[endpoint.method.toLowerCase()] = operation(endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Tradesman Booking', version: '1' },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'A refusal or failure', content: json(errorReply, 'output') } },
    },
  };
}

function operation(endpoint: Endpoint): object {
  const { summary, access, rateLimit, body, upload, response, produces } = endpoint;
  const limit = rateLimit ? ` At most ${rateLimit.max} calls in ${rateLimit.seconds} seconds.` : '';
  const shared = access === 'guest' && networkLimitOf(endpoint);
  const guestLimit = shared
    ? ` Without a token, ${shared.max} in ${shared.seconds} seconds from one network.`
    : '';
  const files = upload?.types.map((type) => [type, { schema: { maxLength: upload.maxBytes } }] as const);
  const taken = (files ?? body) && { ...(body && json(body, 'input')), ...Object.fromEntries(files ?? []) };
  const answered = produces ? { [produces]: {} } : response && json(response, 'output');
  return {
    summary,
    description: WHO_MAY_CALL[access] + limit + guestLimit,
    security: access === 'anyone' ? [] : [{ token: [] }, ...(access === 'guest' ? [{}] : [])],
    parameters: [
      ...parameters('path', endpoint.params),
      ...parameters('query', endpoint.query),
      ...parameters('header', endpoint.headers),
    ],
    requestBody: taken && { required: !body?.safeParse({}).success, content: taken },
    responses: {
      [successStatus(endpoint)]: { description: 'Success', content: answered },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

function parameters(place: string, fields: z.ZodObject | undefined): object[] {
  return Object.entries<z.ZodType>(fields?.shape ?? {}).map(([name, field]) => ({
    name,
    in: place,
    required: !field.safeParse(undefined).success,
    schema: jsonSchema(field, 'input'),
  }));
}

function json(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: jsonSchema(schema, io) } };
}

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): object {
  const { $schema, ...described } = z.toJSONSchema(schema, { io });
  return described;
}
