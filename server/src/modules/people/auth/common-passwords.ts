import { dictionary } from '@zxcvbn-ts/language-common';
import type { BodyCheck } from '../../../http/with-check';

const LISTED = new Set(dictionary['passwords-common']);

// The list leaves out repeats, runs and dates, however common, because zxcvbn finds those by pattern.
const REPEAT = /^(.+?)\1+$/s;
const RUNS = ['01234567890', '09876543210', 'abcdefghijklmnopqrstuvwxyz', 'zyxwvutsrqponmlkjihgfedcba'];
const DATE = /^([0-3]\d[0-3]\d(19|20)\d\d|(19|20)\d\d[01]\d[0-3]\d)$/;
// Past this length no pattern is among the commonest, and refusing it would be a composition rule.
const LONGEST_COMMON_PATTERN = 16;

export const uncommonPassword: BodyCheck<{ password: string }> = {
  fields: ['password'],
  holds: ({ password }) => !isCommon(password),
  message: {
    en: 'This password is too common. Try a few unrelated words.',
    fr: 'Ce mot de passe est trop courant. Essayez quelques mots sans rapport entre eux.',
  },
};

function isCommon(password: string): boolean {
  const whole = password.toLowerCase();
  if (LISTED.has(whole)) return true;
  if (whole.length > LONGEST_COMMON_PATTERN) return false;
  const unit = REPEAT.exec(whole)?.[1] ?? whole;
  return LISTED.has(unit) || unit.length <= 4 || DATE.test(unit) || RUNS.some((run) => run.includes(unit));
}
