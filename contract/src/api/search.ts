import * as z from 'zod';
import { TRADES } from '../rules/trades';
import type { Endpoints } from './endpoint';
import { instantOut, latitude, line, localTimeOut, longitude, queryFlag, queryNumber } from './fields';
import { pageOf, pageQuery } from './paging';

export const SEARCH_SORTS = ['distance', 'rating', 'earliest'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

export const MAX_SEARCH_TEXT = 200;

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
  shortestServiceId: z.string().describe('The service that the next free slot is for.'),
});
export type SearchResult = z.infer<typeof searchResult>;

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
    access: 'signed_in',
    rateLimit,
    query: searchQuery,
    response: pageOf(searchResult),
  },
  map: {
    method: 'GET',
    path: '/map/tradespeople',
    summary: 'Count all of a search’s matches in each cell of a grid, which is finer the smaller the box',
    access: 'signed_in',
    rateLimit,
    query: searchFilters,
    response: mapCells,
  },
} satisfies Endpoints;
