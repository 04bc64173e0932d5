import type { Feature } from '../../feature';

export const reliability: Feature = { routes: [] };
