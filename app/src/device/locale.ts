export interface DeviceLocale {
  /** In the user's order of preference, such as `fr-BE`. */
  languageTags: string[];
  /** Such as `GB`. */
  region: string;
  currency: string;
  timezone: string;
  uses24HourClock: boolean;
}
