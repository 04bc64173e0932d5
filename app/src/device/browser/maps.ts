import type { Maps } from '../maps';

export const browserMaps: Maps = {};
