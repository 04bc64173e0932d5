import type { Photos } from '../photos';

export const phonePhotos: Photos = { forget: async () => {} };
