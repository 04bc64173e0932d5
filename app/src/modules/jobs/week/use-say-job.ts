import type { Booking } from '@tradesman/contract/api/bookings';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { streetLine } from '@tradesman/contract/text/street';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../../text/formats';
import { useSayPlaceInSeries } from '../visits/use-say-place-in-series';

/** A job's two lines in a tradesperson's agenda: what it is, then for whom and where. */
export function useSayJob(): (job: Booking) => { title: string; detail: string } {
  const { t } = useTranslation('ownJobs');
  const sayPlace = useSayPlaceInSeries();
  return (job) => {
    const { serviceName, customer, addressLine, area } = job;
    const place = (addressLine && streetLine(addressLine)) ?? area ?? (isOwnJob(job) && t('ownClient'));
    return {
      title: dotted(serviceName, sayPlace(job.series?.place)?.toLowerCase()),
      detail: dotted(customer.displayName, place),
    };
  };
}
