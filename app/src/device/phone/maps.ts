import type { Maps } from '../maps';

export const phoneMaps: Maps = {};
