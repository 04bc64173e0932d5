import type { Client } from '@tradesman/contract/api/clients';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClients } from '../../../data/clients';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Loaded } from '../../../ui/loaded';
import { MoreButton } from '../../../ui/more-button';
import { itemsOf } from '../../../ui/paged-list';
import { SearchField } from '../../../ui/search-field';
import { Sheet } from '../../../ui/sheet';
import { useDebounced } from '../../../ui/use-debounced';
import { ClientListRow } from './client-list-row';
import { NewClientSheet } from './new-client-sheet';

interface ClientSheetProps {
  title: string;
  /** Narrows the choice. Nobody new can then be added. */
  only?: (client: Client) => boolean;
  onPick: (client: Client) => void;
  onClose: () => void;
}

export function ClientSheet({ title, only, onPick, onClose }: ClientSheetProps): ReactNode {
  const { t } = useTranslation(['ownJobs', 'clients']);
  const [text, setText] = useState('');
  const [adding, setAdding] = useState(false);
  const searched = useDebounced(text.trim());
  const query = useClients(searched);
  const clients = itemsOf(query.data).filter((client) => only?.(client) ?? true);
  const nobody = only ? t('clients:noMatch') : t(searched ? 'client.noMatch' : 'client.noneYet');
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchField
        label={t('client.search')}
        hideLabel
        value={text}
        onChangeText={setText}
        maxLength={100}
        autoCapitalize="words"
        autoFocus
      />
      {!only && (
        <Button variant="secondary" icon={UserPlus} label={t('client.new')} onPress={() => setAdding(true)} />
      )}
      <Loaded query={query}>
        {() =>
          clients.length === 0 ? (
            <Banner announce tone="muted" message={nobody} />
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
