import type { Language } from './language';

/** French writes "1er février", where `Intl` gives "1 février". */
export function withFirstOfMonth(date: string, language: Language): string {
  return language === 'fr' ? date.replace(/\b1(?=\s)/, '1er') : date;
}
