import type { Feature } from '../../feature';

export const workingDay: Feature = { routes: [] };
