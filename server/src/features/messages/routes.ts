import type { Feature } from '../../feature';

export const messages: Feature = { routes: [] };
