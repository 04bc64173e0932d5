import type { places as english } from '../en/places';
import type { Translation } from '../translation';

export const places: Translation<typeof english> = {};
