import type { proposals as english } from '../en/proposals';
import type { Translation } from '../translation';

export const proposals: Translation<typeof english> = {};
