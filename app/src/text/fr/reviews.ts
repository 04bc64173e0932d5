import type { reviews as english } from '../en/reviews';
import type { Translation } from '../translation';

export const reviews: Translation<typeof english> = {};
