import type { Db } from '@tradesman/server/db/schema';
import { notFound } from '@tradesman/server/http/api-error';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { type Coasts, landTile, townTile } from './map-tiles';

export const LAND_COLOR = '#F1F0E8';
const MAX_ZOOM = 11;
const tileNumber = z.coerce.number().int().min(0);
const tileParams = z
  .object({ source: z.enum(['land', 'towns']), zoom: tileNumber.max(MAX_ZOOM), x: tileNumber, y: tileNumber })
  .refine(({ zoom, x, y }) => Math.max(x, y) < 2 ** zoom);

/** A map that needs no outside host: coasts and town names, without streets. */
export async function mapStyle(
  http: FastifyInstance,
  { db, coasts }: { db: Db; coasts?: Coasts },
): Promise<void> {
  // Tile addresses must be absolute, and a phone knows this server by another name than a browser does.
  http.get('/dev/map/style.json', async ({ protocol, host }) => styleAt(`${protocol}://${host}/dev/map`));

  http.get('/dev/map/:source/:zoom/:x/:y', async ({ params }, reply) => {
    const tile = tileParams.safeParse(params).data;
    if (!tile) throw notFound();
    const bytes = tile.source === 'land' ? landTile(tile, coasts) : await townTile(db, tile);
    return reply.type('application/vnd.mapbox-vector-tile').send(Buffer.from(bytes));
  });
}

function styleAt(base: string): object {
  const source = (name: string, attribution: string): object => ({
    type: 'vector',
    tiles: [`${base}/${name}/{z}/{x}/{y}`],
    maxzoom: MAX_ZOOM,
    attribution,
  });
  return {
    version: 8,
    sources: { land: source('land', 'Natural Earth'), towns: source('towns', '© GeoNames, CC BY 4.0') },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': '#CFE2EA' } },
      {
        id: 'land',
        type: 'fill',
        source: 'land',
        'source-layer': 'land',
        paint: { 'fill-color': LAND_COLOR },
      },
      // With no `glyphs` in the style, maplibre-gl draws these names in a local font.
      {
        id: 'towns',
        type: 'symbol',
        source: 'towns',
        'source-layer': 'towns',
        layout: {
          'text-field': ['get', 'name'],
          'text-font': ['sans-serif'],
          'text-size': ['step', ['get', 'population'], 11, 100_000, 13, 1_000_000, 16],
          'text-padding': 12,
          'symbol-sort-key': ['-', ['get', 'population']],
        },
        paint: { 'text-color': '#566461' },
      },
    ],
  };
}
