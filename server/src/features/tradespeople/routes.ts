import type { Feature } from '../../feature';

export const tradespeople: Feature = { routes: [] };
