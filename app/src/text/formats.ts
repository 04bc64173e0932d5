import { createFormats, type Formats as LocaleFormats, type Locale } from '@tradesman/contract/text/formats';
import type { Language } from '@tradesman/contract/text/language';
import { createContext, use } from 'react';
import { differsFromDeviceClock } from './device-clock';

export { dotted } from '@tradesman/contract/text/formats';

/** For an instant on the device's own clock, use `onDeviceClock` first. */
export interface Formats extends LocaleFormats {
  /** Paris time, or nothing when the device's clock shows the same. */
  zoneNote: (localTime: string, timezone: string) => string | undefined;
}

export const FormatsContext = createContext<Formats>(null as never);

export function useFormats(): Formats {
  return use(FormatsContext);
}

export function createDeviceFormats(language: Language, locale: Locale): Formats {
  const formats = createFormats(language, locale);
  return {
    ...formats,
    zoneNote: (localTime, timezone) =>
      differsFromDeviceClock(localTime) ? formats.zoneTime(timezone) : undefined,
  };
}
