export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One value for each language, so that a missing translation is a type error. */
export type Translated<T = string> = Readonly<Record<Language, T>>;

/** The first of the user's language tags that we speak, or English. */
export function pickLanguage(preferredTags: readonly string[]): Language {
  for (const tag of preferredTags) {
    const code = /[a-z]+/.exec(tag.toLowerCase())?.[0];
    const spoken = LANGUAGES.find((language) => language === code);
    if (spoken) return spoken;
  }
  return 'en';
}
