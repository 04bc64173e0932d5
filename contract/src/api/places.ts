import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { bothCoordinatesOrNeither, latitude, line, longitude, queryNumber } from './fields';

/** What is found by its name. A house is found through its street. */
export type PlaceKind = 'town' | 'postcode' | 'street';

export const MAX_ADDRESS_QUERY_LENGTH = 200;

const placeFeature = z.object({
  type: z.literal('Feature'),
  geometry: z.object({
    type: z.literal('Point'),
    coordinates: z.tuple([z.number(), z.number()]).describe('Longitude, then latitude.'),
  }),
  properties: z.object({
    type: z.enum(['house', 'street', 'postcode', 'town']),
    name: z.string().describe('A house’s number and street, a street, or a town.'),
    context: z.string().describe('Where it lies, in enough detail to tell it from its namesakes.'),
    label: z.string().describe('The name and the context on one line.'),
    housenumber: z.string().optional(),
    street: z.string().optional(),
    postcode: z.string().optional(),
    city: z.string(),
    county: z.string().optional(),
    state: z.string().optional(),
    country: z
      .string()
      .optional()
      .describe('Like the town and the region, in the language of Accept-Language.'),
    countryCode: z.string().optional(),
    flat: z.string().optional().describe('The flat that was typed: its number, or else its description.'),
    flatLabel: z.string().optional().describe('The same in words, such as “Flat 12” or “Suite 4”.'),
    line: z
      .string()
      .optional()
      .describe(
        'For a street or town: the address as typed, with this place’s name written out and no flat.',
      ),
  }),
});
export type PlaceFeature = z.infer<typeof placeFeature>;

const placeCollection = z.object({ type: z.literal('FeatureCollection'), features: z.array(placeFeature) });
export type PlaceCollection = z.infer<typeof placeCollection>;

const placeSource = z.object({ name: z.string(), licence: z.string().nullable(), url: z.string() });
export type PlaceSource = z.infer<typeof placeSource>;

const rateLimit = { max: 600, seconds: 60 };

export const placesApi = {
  geocode: {
    method: 'GET',
    path: '/geocode',
    summary: 'Suggest addresses, streets, postcodes and towns for what has been typed so far',
    access: 'guest',
    rateLimit,
    query: z
      .object({
        q: line(1, MAX_ADDRESS_QUERY_LENGTH),
        limit: queryNumber(z.int().min(1).max(100)).default(5),
        lat: queryNumber(latitude).optional(),
        lon: queryNumber(longitude).optional(),
        country: line(0, 3).optional().describe('The device’s region, such as GB. Its places come first.'),
      })
      .check(...bothCoordinatesOrNeither),
    response: placeCollection,
  },
  reverseGeocode: {
    method: 'GET',
    path: '/geocode/reverse',
    summary: 'The house at a position, or else the nearest town',
    access: 'guest',
    rateLimit,
    query: z.object({ lat: queryNumber(latitude), lon: queryNumber(longitude) }),
    response: placeCollection,
  },
  listPlaceSources: {
    method: 'GET',
    path: '/geocode/sources',
    summary: 'Whom to credit for the addresses that this server holds',
    access: 'guest',
    response: z.object({ sources: z.array(placeSource) }),
  },
} satisfies Endpoints;
