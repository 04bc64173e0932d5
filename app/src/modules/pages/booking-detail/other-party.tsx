import type { Booking } from '@tradesman/contract/api/bookings';
import type { Job } from '@tradesman/contract/api/jobs';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { otherParty } from '@tradesman/contract/rules/transitions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useWithClientPhone } from '../../../data/clients';
import { useUser } from '../../../data/session';
import { dotted, useFormats } from '../../../text/formats';
import { spacedPhone } from '../../../text/spaced-phone';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { space } from '../../../ui/tokens';
import { MessagesButton } from '../../messages/messages-button';
import { CallButton } from '../../people/call-button';
import { PersonAvatar } from '../../photos/person-avatar';

// On a narrow phone, the buttons move below a name that needs this much.
const ROOM_FOR_A_LONG_NAME = space(48);

export function OtherParty({ job, rating }: { job: Booking | Job; rating?: string }): ReactNode {
  const { t } = useTranslation(['bookings', 'ownJobs']);
  const formats = useFormats();
  const { id, displayName, photoUrl, phone, deleted } = useWithClientPhone(job)[otherParty(useUser().role)];
  const isTradesperson = id === job.tradespersonId;
  const { fontScale } = useWindowDimensions();
  const roomForName = Math.min(displayName.length * space(2) * fontScale, ROOM_FOR_A_LONG_NAME);
  const theirScreen = isTradesperson ? `/tradesperson/${id}` : `/pro/client/${job.clientId}`;
  return (
    <Card divided>
      <Row gap={0} wrap>
        <Stack grow style={{ minWidth: roomForName }}>
          <ListRow
            strong
            leading={<PersonAvatar name={displayName} photoUrl={photoUrl} size="small" />}
            title={displayName}
            detail={
              isTradesperson
                ? dotted(rating, formats.trades(job.trades))
                : dotted(spacedPhone(phone), isOwnJob(job) && t('ownJobs:ownClient'))
            }
            trailing={null}
            onPress={deleted ? undefined : () => router.push(theirScreen)}
          />
        </Stack>
        <Row padY={3}>
          {!deleted && !isOwnJob(job) && <MessagesButton about={job} />}
          <CallButton person={{ name: displayName, phone }} />
        </Row>
      </Row>
    </Card>
  );
}
