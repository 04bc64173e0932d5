import { pickLanguage } from '@tradesman/contract/text/language';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { DeviceLocale } from '../device/locale';
import { createDeviceFormats, FormatsContext } from './formats';
import { translatorFor } from './translator';

export function TextProvider({ locale, children }: { locale: DeviceLocale; children: ReactNode }): ReactNode {
  const { i18n, formats } = useMemo(() => {
    const language = pickLanguage(locale.languageTags);
    return { i18n: translatorFor(language), formats: createDeviceFormats(language, locale) };
  }, [locale]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatsContext value={formats}>{children}</FormatsContext>
    </I18nextProvider>
  );
}
