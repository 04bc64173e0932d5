import type { Booking } from '@tradesman/contract/api/bookings';
import type { Job } from '@tradesman/contract/api/jobs';
import { sayRates } from '@tradesman/contract/text/rates';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Stack } from '../../../ui/stack';
import { DirectionsButton } from '../../jobs/directions-button';
import { JobContactRow } from '../../jobs/job-contact';
import { PhotoStrip } from '../../photos/photo-strip';
import { hasContact } from '../../places/address';

export function JobDetails({ job }: { job: Booking | Job }): ReactNode {
  const { addressLine, lat, flat, accessNotes, description, photoUrls } = job;
  const formats = useFormats();
  const { role } = useUser();
  const access = dotted(flat, accessNotes);
  const hasPlace = !!addressLine || lat !== null;
  // An own job needs none of these, and none is left once a customer's data has been purged.
  if (!hasPlace && !access && !description && !hasContact(job)) return null;
  return (
    <Card divided>
      {hasPlace && <Place job={job} />}
      {hasContact(job) && <JobContactRow job={job} />}
      {!!access && <ListRow icon={KeyRound} title={access} />}
      {!!description && <ListRow icon={FileText} title={description} />}
      {job.urgentRates && <ListRow icon={Siren} title={sayRates(job.urgentRates, formats)} />}
      {photoUrls.length > 0 && (
        <Stack padY={3}>
          <PhotoStrip urls={photoUrls} deletable={role === 'customer'} />
        </Stack>
      )}
    </Card>
  );
}

function Place({ job }: { job: Booking | Job }): ReactNode {
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  const { role } = useUser();
  const { addressLine, addressLabel, area, distanceKm } = job;
  const isRequest = 'status' in job && job.status === 'requested';
  if (!addressLine) {
    return (
      <ListRow
        icon={MapPin}
        strong={false}
        title={dotted(area ?? t('detail.nearby'), distanceKm !== null && formats.distance(distanceKm))}
        detail={isRequest ? t('detail.addressLater') : null}
      />
    );
  }
  const directions = role === 'tradesperson' && <DirectionsButton job={job} />;
  return (
    <ListRow
      icon={MapPin}
      title={addressLabel ?? addressLine}
      detail={addressLabel && addressLine}
      trailing={directions}
    />
  );
}
