import type { tradespeople as english } from '../en/tradespeople';
import type { Translation } from '../translation';

export const tradespeople: Translation<typeof english> = {};
