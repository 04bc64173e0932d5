import type { ClientRecord } from '@tradesman/contract/api/clients';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { spacedPhone } from '../../../text/spaced-phone';
import { Card } from '../../../ui/card';
import { dial } from '../../../ui/dial';
import { ListRow } from '../../../ui/list-row';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useOpenLink } from '../../../ui/use-open-link';
import { CallButton } from '../../people/call-button';
import { PersonAvatar } from '../../photos/person-avatar';

export function ClientCard({ client }: { client: ClientRecord }): ReactNode {
  const { t } = useTranslation(['clients', 'ownJobs']);
  const openLink = useOpenLink();
  const { name, photoUrl, userId, sharedPhone, email, addressLine } = client;
  const phone = client.phone ?? sharedPhone;
  return (
    <Card divided>
      <Row gap={3} padY={3}>
        <PersonAvatar name={name} photoUrl={photoUrl} size="medium" />
        <Stack gap={0} grow>
          <Text variant="heading">{name}</Text>
          {!!phone && <Text selectable>{spacedPhone(phone)}</Text>}
          <Text variant="small" color="muted">
            {t(userId ? 'hasAccount' : 'ownJobs:ownClient')}
          </Text>
        </Stack>
        <CallButton person={{ name, phone }} />
      </Row>
      {!!sharedPhone && sharedPhone !== phone && (
        <ListRow
          icon={Phone}
          title={spacedPhone(sharedPhone)}
          detail={t('sharedPhone')}
          onPress={() => dial(sharedPhone)}
        />
      )}
      {!!email && <ListRow icon={Mail} title={email} onPress={() => openLink(`mailto:${email}`)} />}
      {!!addressLine && <ListRow icon={MapPin} title={addressLine} />}
    </Card>
  );
}
