import type { Feature } from '../../feature';

export const bookings: Feature = { routes: [] };
