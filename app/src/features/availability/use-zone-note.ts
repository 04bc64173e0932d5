import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../data/tradespeople';
import { useDevice } from '../../device/device';
import { cityOf } from '../../text/formats';

/** "Paris time", when the tradesperson's own zone is not the device's. */
export function useZoneNote(): string | undefined {
  const { t } = useTranslation();
  const { locale } = useDevice();
  const timezone = useOwnProfile().data?.timezone ?? locale.timezone;
  return timezone === locale.timezone ? undefined : t('zoneTime', { city: cityOf(timezone) });
}
