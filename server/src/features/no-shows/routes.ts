import type { Feature } from '../../feature';

export const noShows: Feature = { routes: [] };
