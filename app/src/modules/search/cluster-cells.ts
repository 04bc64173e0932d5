import type { MapCells } from '@tradesman/contract/api/search';
import type { Position } from '@tradesman/contract/rules/distance';
import { wholeCells, type Box } from '@tradesman/contract/rules/map-grid';
import Supercluster from 'supercluster';

export interface Cluster extends Position {
  key: string;
  count: number;
  /** Whether zooming in would never part its tradespeople. True of a single one. */
  samePlace: boolean;
  /** Holds all of its tradespeople. */
  box: Box;
}

type Cell = MapCells['cells'][number];

// In points. Clusters settle between their members, so this leaves room for a touch target each.
const CLUSTER_RADIUS = 64;

/** Joins the server's cells whose pins would touch at this zoom. */
export function clusterCells({ cells, cellDegrees }: MapCells, zoom: number, inView: Box): Cluster[] {
  // supercluster knows only whole zoom levels.
  const level = Math.floor(zoom);
  const radius = CLUSTER_RADIUS / 2 ** (zoom - level);
  const index = new Supercluster<Cell>({ radius, minZoom: level, maxZoom: level }).load(
    cells.map((cell) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [cell.lon, cell.lat] },
      properties: cell,
    })),
  );
  const shown = index.getClusters([inView.west, inView.south, inView.east, inView.north], level);
  return shown.map(({ geometry, properties }) => {
    const [lon = 0, lat = 0] = geometry.coordinates;
    const members =
      'cluster' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties];
    const lats = members.map((cell) => cell.lat);
    const lons = members.map((cell) => cell.lon);
    const spread = {
      west: Math.min(...lons),
      south: Math.min(...lats),
      east: Math.max(...lons),
      north: Math.max(...lats),
    };
    return {
      key: `${lat} ${lon}`,
      lat,
      lon,
      count: members.reduce((sum, cell) => sum + cell.count, 0),
      samePlace: members.length === 1 && members.every((cell) => cell.samePlace),
      box: wholeCells(spread, cellDegrees),
    };
  });
}
