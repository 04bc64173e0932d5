import { pickLanguage } from '@tradesman/contract/text/language';
import { createInstance } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { DeviceLocale } from '../device/locale';
import { english } from './english';
import { createDeviceFormats, FormatsContext } from './formats';
import { french } from './french';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

export function TextProvider({ locale, children }: { locale: DeviceLocale; children: ReactNode }): ReactNode {
  const { i18n, formats } = useMemo(() => {
    const language = pickLanguage(locale.languageTags);
    const instance = createInstance();
    void instance.init({
      lng: language,
      resources: { en: english, fr: french },
      defaultNS: 'common',
      initAsync: false,
      // React never reads text as markup.
      interpolation: { escapeValue: false },
    });
    return { i18n: instance, formats: createDeviceFormats(language, locale) };
  }, [locale]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatsContext value={formats}>{children}</FormatsContext>
    </I18nextProvider>
  );
}
