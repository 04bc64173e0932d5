import type { bookings as english } from '../en/bookings';
import type { Translation } from '../translation';

export const bookings: Translation<typeof english> = {};
