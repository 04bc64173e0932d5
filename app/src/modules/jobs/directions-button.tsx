import type { JobFacts } from '@tradesman/contract/api/bookings';
import { directionsUrl } from '@tradesman/contract/rules/directions';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { useOpenLink } from '../../ui/use-open-link';

/** Draws nothing for a job whose door is unknown or hidden. */
export function DirectionsButton({ job }: { job: JobFacts }): ReactNode {
  const { t } = useTranslation('bookings');
  const openLink = useOpenLink();
  if (!job.addressLine && !job.exactPosition) return null;
  return (
    <IconButton
      variant="tinted"
      icon={Navigation}
      label={t('detail.directions')}
      onPress={() => openLink(directionsUrl(job, Platform.OS === 'ios' ? 'apple' : 'google'))}
    />
  );
}
