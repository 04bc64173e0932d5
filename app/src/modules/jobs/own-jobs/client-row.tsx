import type { Client } from '@tradesman/contract/api/clients';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeRow } from '../../../editing/change-row';
import { ListRow } from '../../../ui/list-row';
import { ClientSheet } from '../../people/clients/client-sheet';

export type ChosenClient = Pick<Client, 'id' | 'name'>;

interface ClientRowProps {
  /** Without one, the list opens at once. */
  client: ChosenClient | undefined;
  detail?: string;
  onChange: (client: ChosenClient) => void;
}

export function ClientRow({ client, detail, onChange }: ClientRowProps): ReactNode {
  const { t } = useTranslation('ownJobs', { keyPrefix: 'client' });
  const [picking, setPicking] = useState(!client);
  const row = { icon: User, onPress: () => setPicking(true) };
  function pick({ id, name }: Client): void {
    setPicking(false);
    if (id !== client?.id) onChange({ id, name });
  }
  return (
    <>
      {client ? (
        <ChangeRow {...row} label={t('label')} title={client.name} detail={detail} />
      ) : (
        <ListRow {...row} title={t('choose')} />
      )}
      {picking && <ClientSheet title={t('question')} onPick={pick} onClose={() => setPicking(false)} />}
    </>
  );
}
