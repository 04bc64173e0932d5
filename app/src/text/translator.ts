import type { Language, Translated } from '@tradesman/contract/text/language';
import { createInstance, type i18n } from 'i18next';
import { common as commonInEnglish } from './en/common';
import { ui as uiInEnglish } from './en/ui';
import { welcome as welcomeInEnglish } from './en/welcome';
import type { english } from './english';
import { common as commonInFrench } from './fr/common';
import { ui as uiInFrench } from './fr/ui';
import { welcome as welcomeInFrench } from './fr/welcome';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

/** All that the web app's entry can say. */
const FIRST_SENTENCES = {
  en: { common: commonInEnglish, ui: uiInEnglish, welcome: welcomeInEnglish },
  fr: { common: commonInFrench, ui: uiInFrench, welcome: welcomeInFrench },
};

const ALL_SENTENCES: Translated<() => Promise<object>> = {
  en: async () => (await import('./english')).english,
  fr: async () => (await import('./french')).french,
};

const translators: Partial<Record<Language, i18n>> = {};

export function translatorFor(language: Language): i18n {
  return (translators[language] ??= createTranslator(language));
}

function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: FIRST_SENTENCES[language] },
    defaultNS: 'common',
    initAsync: false,
    // React never reads text as markup.
    interpolation: { escapeValue: false },
  });
  return translator;
}

export async function fetchAllSentences(language: Language): Promise<void> {
  for (const [namespace, sentences] of Object.entries(await ALL_SENTENCES[language]()))
    translatorFor(language).addResourceBundle(language, namespace, sentences);
}
