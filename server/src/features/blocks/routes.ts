import type { Feature } from '../../feature';

export const blocks: Feature = { routes: [] };
