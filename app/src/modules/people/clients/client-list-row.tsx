import type { Client } from '@tradesman/contract/api/clients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../../text/formats';
import { spacedPhone } from '../../../text/spaced-phone';
import { ListRow } from '../../../ui/list-row';
import { PersonAvatar } from '../../photos/person-avatar';

interface ClientListRowProps {
  client: Client;
  onPress: (client: Client) => void;
}

export function ClientListRow({ client, onPress }: ClientListRowProps): ReactNode {
  const { t } = useTranslation('clients');
  const { name, photoUrl, userId, trusted, addressLine, phone, email } = client;
  return (
    <ListRow
      strong
      leading={<PersonAvatar name={name} photoUrl={photoUrl} size="small" />}
      title={name}
      detail={dotted(
        trusted && t('trusted.label'),
        userId && t('hasAccount'),
        addressLine,
        spacedPhone(phone) ?? email,
      )}
      onPress={() => onPress(client)}
    />
  );
}
