import type { Photos } from '../photos';

export const browserPhotos: Photos = { forget: async () => {} };
