import type { moderation as english } from '../en/moderation';
import type { Translation } from '../translation';

export const moderation: Translation<typeof english> = {};
