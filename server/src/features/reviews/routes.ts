import type { Feature } from '../../feature';

export const reviews: Feature = { routes: [] };
