import type { Feature } from '../../feature';

export const calendars: Feature = { routes: [] };
