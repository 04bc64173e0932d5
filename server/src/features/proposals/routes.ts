import type { Feature } from '../../feature';

export const proposals: Feature = { routes: [] };
