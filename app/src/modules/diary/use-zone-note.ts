import { useOwnProfile } from '../../data/tradespeople';
import { useDevice } from '../../device/device';
import { useFormats } from '../../text/formats';

/** "Paris time", when that zone is not the device's. */
export function useZoneNote(timezone: string | undefined): string | undefined {
  const formats = useFormats();
  const { locale } = useDevice();
  return timezone && timezone !== locale.timezone ? formats.zoneTime(timezone) : undefined;
}

/** The same, for the tradesperson's own zone. */
export function useOwnZoneNote(): string | undefined {
  return useZoneNote(useOwnProfile().data?.timezone);
}
