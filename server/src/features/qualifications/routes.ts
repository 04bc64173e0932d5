import type { Feature } from '../../feature';

export const qualifications: Feature = { routes: [] };
