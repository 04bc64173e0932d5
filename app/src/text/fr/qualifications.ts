import type { qualifications as english } from '../en/qualifications';
import type { Translation } from '../translation';

export const qualifications: Translation<typeof english> = {};
