import type { Locale } from '@tradesman/contract/text/formats';

export interface DeviceLocale extends Locale {
  currency: string;
  timezone: string;
}
