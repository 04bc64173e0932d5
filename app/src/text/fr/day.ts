import type { day as english } from '../en/day';
import type { Translation } from '../translation';

export const day: Translation<typeof english> = {};
