import type { availability as english } from '../en/availability';
import type { Translation } from '../translation';

export const availability: Translation<typeof english> = {};
