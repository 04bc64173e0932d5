import type { Feature } from '../../feature';

export const places: Feature = {
  routes: [],
  personalData: { places: 'none', houses: 'none', placeSources: 'none' },
};
