import type { Endpoint } from '@tradesman/contract/api/endpoint';
import sharp from 'sharp';
import { calendarOf, eventAt } from '../calendar';
import { inputSchema, nameOf, type RawRequest } from './endpoints';

export interface Examples {
  /** By the path segment that comes before the id, `bookings`, by all of them, `/me/jobs`, or by the whole path. */
  ids: Record<string, string>;
  /** For the fields whose schema does not say enough, by name or as `METHOD /path name`. */
  fields: Record<string, unknown>;
}

const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';

export const JPEG = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

const FILES: Record<string, Buffer> = {
  'text/calendar': calendarOf(eventAt('2027-02-01T09:00Z')),
  'text/csv': Buffer.from('Name,Phone\nAnn Cole,06 39 98 00 01'),
};

/** A request that the endpoint accepts, made up from its schemas. */
export function validRequest(endpoint: Endpoint, { ids, fields }: Examples): RawRequest {
  const example = (name: string) => fields[`${nameOf(endpoint)} ${name}`] ?? fields[name];

  function make(schema: any, name = ''): unknown {
    if (!schema) return undefined;
    const given = example(name) ?? schema.const ?? schema.enum?.[0];
    if (given !== undefined) return given;
    const [choice] = schema.anyOf ?? schema.oneOf ?? [];
    if (choice) return make(choice, name);
    if (schema.format === 'uuid')
      return ids[endpoint.path.split('/').findLast((segment) => ids[segment]) ?? ''];
    if (schema.format) return fields[schema.format];

    switch ([schema.type].flat()[0]) {
      case 'object':
        return Object.fromEntries(
          Object.entries(schema.properties ?? {})
            .filter(([key]) => schema.required?.includes(key) || example(key) !== undefined)
            .map(([key, field]) => [key, make(field, key)]),
        );
      case 'array':
        return [make(schema.items)];
      case 'string':
        return 'Made-up text'.padEnd(schema.minLength, '.').slice(0, schema.maxLength);
      case 'boolean':
        return true;
      default:
        return Math.max(schema.minimum ?? 1, 1);
    }
  }

  const params = [...endpoint.path.matchAll(/(?<=([\w-]+))\/:(\w+)/g)].map(([, segment = '', name = '']) => [
    name,
    example(name) ??
      ids[endpoint.path] ??
      ids[endpoint.path.split(`/:${name}`)[0]!] ??
      ids[segment] ??
      NO_SUCH_ID,
  ]);
  return {
    params: Object.fromEntries(params),
    query: make(inputSchema(endpoint, 'query')),
    headers: make(inputSchema(endpoint, 'headers')),
    body: endpoint.upload ? (FILES[endpoint.upload.types[0]!] ?? JPEG) : make(inputSchema(endpoint, 'body')),
  };
}
