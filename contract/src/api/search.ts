import * as z from 'zod';
import { HAZARDS } from '../rules/hazards';
import { TRADES } from '../rules/trades';
import type { Endpoints } from './endpoint';
import { instantOut, latitude, line, localTimeOut, longitude, queryFlag, queryNumber } from './fields';
import { onCall } from './on-call';
import { pageOf, pageQuery } from './paging';

export const SEARCH_SORTS = ['distance', 'rating', 'earliest'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

/** As long as a job's description, which the text may become. */
export const MAX_SEARCH_TEXT = 500;

/** The widest that the app offers. */
export const WIDEST_RADIUS_KM = 50;

const boxEdge = queryNumber(z.number().min(-720).max(720))
  .optional()
  .describe('An edge of the part of the map to keep to. Longitudes may run on past ±180.');

const searchFilters = z.object({
  lat: queryNumber(latitude),
  lon: queryNumber(longitude),
  radiusKm: queryNumber(z.number().positive().max(100)),
  trade: z.enum(TRADES).optional(),
  q: line(0, MAX_SEARCH_TEXT).optional(),
  minRating: queryNumber(z.number().min(0).max(5)).optional(),
  availableThisWeek: queryFlag.optional(),
  checkedOnly: queryFlag.optional(),
  onCall: queryFlag.optional().describe('True keeps only those who are taking urgent calls.'),
  west: boxEdge,
  south: boxEdge,
  east: boxEdge,
  north: boxEdge,
});
export type SearchFilters = z.output<typeof searchFilters>;

const searchQuery = searchFilters.extend({
  sort: z.enum(SEARCH_SORTS).default('distance'),
  ...pageQuery.shape,
});
export type SearchQuery = z.output<typeof searchQuery>;

const shownService = z.object({
  id: z.string(),
  name: z.string(),
  priceFrom: z.number().nullable(),
  currency: z.string(),
  durationMinutes: z.int(),
});
export type ShownService = z.infer<typeof shownService>;

const searchResult = z.object({
  id: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  trades: z.array(z.enum(TRADES)),
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  distanceKm: z.number(),
  checked: z.boolean().describe('Whether an operator has checked a qualification that is still valid.'),
  nextFreeSlot: instantOut.nullable(),
  localNextFreeSlot: localTimeOut.nullable(),
  timezone: z.string(),
  service: shownService.describe(
    'The best fit for the text, or else the shortest. The next free slot is for it.',
  ),
  serviceFits: z
    .boolean()
    .optional()
    .describe('With text: whether that service is the job asked for, and not just the nearest.'),
  onCall: onCall.nullable().describe('Set while they take urgent calls.'),
  shortestServiceId: z.string().describe('This service can be booked at the next free slot too.'),
});
export type SearchResult = z.infer<typeof searchResult>;

const understood = z.object({
  trades: z
    .array(z.enum(TRADES))
    .describe('The likeliest trade for the text, and the second if it is close.'),
  hazard: z.enum(HAZARDS).nullable(),
});
export type Understood = z.infer<typeof understood>;

const searchPage = pageOf(searchResult).extend({
  understood,
  readAs: z
    .enum(['job', 'trade', 'name'])
    .nullable()
    .describe('What a text that points to a trade was taken for. A name finds only those who have it.'),
});
export type SearchPage = z.infer<typeof searchPage>;

const mapCells = z.object({
  cellDegrees: z.number(),
  cells: z
    .array(z.object({ lat: z.number(), lon: z.number(), count: z.int(), samePlace: z.boolean() }))
    .describe('Each lies at the mean position of its matches, so a cell of one is that tradesperson’s pin.'),
});
export type MapCells = z.infer<typeof mapCells>;

const rateLimit = { max: 1200, seconds: 60 };

export const searchApi = {
  list: {
    method: 'GET',
    path: '/tradespeople',
    summary: 'Find the tradespeople who serve a position',
    access: 'guest',
    rateLimit,
    query: searchQuery,
    response: searchPage,
  },
  map: {
    method: 'GET',
    path: '/map/tradespeople',
    summary: 'Count all of a search’s matches in each cell of a grid, which is finer the smaller the box',
    access: 'guest',
    rateLimit,
    query: searchFilters,
    response: mapCells,
  },
  countUnmet: {
    method: 'POST',
    path: '/unmet-searches',
    summary: 'Add one to the nearest town’s count, unless someone of that trade serves the position',
    access: 'anyone',
    rateLimit: { max: 120, seconds: 3600 },
    body: z.object({ lat: latitude, lon: longitude, trade: z.enum(TRADES).optional() }),
  },
} satisfies Endpoints;
