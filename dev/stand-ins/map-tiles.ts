import { createRequire } from 'node:module';
import { geoJSONToTile, GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { RADIANS_PER_DEGREE } from '@tradesman/contract/rules/distance';
import type { Db } from '@tradesman/server/db/schema';
import type { Feature, FeatureCollection, MultiPolygon, Position } from 'geojson';
import { sql } from 'kysely';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

interface Tile {
  zoom: number;
  x: number;
  y: number;
}

const TOWNS_A_TILE = 40;
const FORMAT = { version: 2, extent: 4096 };

/** Natural Earth's scales. The fine coasts take seconds to index, when the first tile is asked for. */
const SCALES = { fine: '10m', rough: '110m' };
export type Coasts = keyof typeof SCALES;

const indexed: Partial<Record<Coasts, GeoJSONVT>> = {};

export function landTile({ zoom, x, y }: Tile, coasts: Coasts = 'fine'): Uint8Array {
  const land = (indexed[coasts] ??= new GeoJSONVT(readLand(coasts)));
  return fromGeojsonVt({ land: land.getTile(zoom, x, y) ?? { features: [] } }, FORMAT);
}

/** The tile's largest towns. */
export async function townTile(db: Db, { zoom, x, y }: Tile): Promise<Uint8Array> {
  const lon = (column: number): number => (column / 2 ** zoom) * 360 - 180;
  const lat = (row: number): number =>
    Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** zoom))) / RADIANS_PER_DEGREE;
  const { rows } = await sql<{ name: string; population: number; coordinates: Position }>`
    select name, population, array[position[0], position[1]] as coordinates from places
    where kind = 'town' and position <@ box(point(${lon(x)}, ${lat(y)}), point(${lon(x + 1)}, ${lat(y + 1)}))
    order by population desc limit ${TOWNS_A_TILE}`.execute(db);
  const features = rows.map(({ coordinates, ...properties }): Feature => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates },
    properties,
  }));
  return fromGeojsonVt({ towns: geoJSONToTile({ type: 'FeatureCollection', features }, zoom, x, y) }, FORMAT);
}

function readLand(coasts: Coasts): MultiPolygon {
  const atlas = createRequire(import.meta.url)(`world-atlas/land-${SCALES[coasts]}.json`) as Topology<{
    land: GeometryCollection;
  }>;
  const { features } = feature(atlas, atlas.objects.land) as FeatureCollection<MultiPolygon>;
  const polygons = features.flatMap(({ geometry }) => geometry.coordinates);
  return { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(withoutJumps)) };
}

/** The atlas is drawn on a sphere. On a flat map, a coast that crosses the 180th meridian has to run on past it. */
function withoutJumps(ring: Position[]): Position[] {
  let previous = 0;
  return ring.map(([lon = 0, lat = 0]) => [(previous = lon + 360 * Math.round((previous - lon) / 360)), lat]);
}
