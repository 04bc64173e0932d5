import type { Client } from '@tradesman/contract/api/clients';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClients } from '../../../data/clients';
import { ChangeRow } from '../../../editing/change-row';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Loaded } from '../../../ui/loaded';
import { MoreButton } from '../../../ui/more-button';
import { itemsOf } from '../../../ui/paged-list';
import { SearchField } from '../../../ui/search-field';
import { Sheet } from '../../../ui/sheet';
import { useDebounced } from '../../../ui/use-debounced';
import { ClientListRow } from '../../people/clients/client-list-row';
import { NewClientSheet } from '../../people/clients/new-client-sheet';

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
      {picking && <ClientSheet onPick={pick} onClose={() => setPicking(false)} />}
    </>
  );
}

function ClientSheet({
  onPick,
  onClose,
}: {
  onPick: (client: Client) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('ownJobs', { keyPrefix: 'client' });
  const [text, setText] = useState('');
  const [adding, setAdding] = useState(false);
  const searched = useDebounced(text.trim());
  const query = useClients(searched);
  const clients = itemsOf(query.data);
  return (
    <Sheet tall title={t('question')} onClose={onClose}>
      <SearchField
        label={t('search')}
        hideLabel
        value={text}
        onChangeText={setText}
        maxLength={100}
        autoCapitalize="words"
        autoFocus
      />
      <Button variant="secondary" icon={UserPlus} label={t('new')} onPress={() => setAdding(true)} />
      <Loaded query={query}>
        {() =>
          clients.length === 0 ? (
            <Banner announce tone="muted" message={t(searched ? 'noMatch' : 'noneYet')} />
          ) : (
            <Card divided>
              {clients.map((client) => (
                <ClientListRow key={client.id} client={client} onPress={onPick} />
              ))}
            </Card>
          )
        }
      </Loaded>
      <MoreButton query={query} />
      {adding && <NewClientSheet typed={text.trim()} onDone={onPick} onClose={() => setAdding(false)} />}
    </Sheet>
  );
}
