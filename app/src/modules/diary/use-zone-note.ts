import { useOwnProfile } from '../../data/tradespeople';
import { useDevice } from '../../device/device';
import { useFormats } from '../../text/formats';

/** "Paris time", when the tradesperson's own zone is not the device's. */
export function useZoneNote(): string | undefined {
  const formats = useFormats();
  const { locale } = useDevice();
  const timezone = useOwnProfile().data?.timezone ?? locale.timezone;
  return timezone === locale.timezone ? undefined : formats.zoneTime(timezone);
}
