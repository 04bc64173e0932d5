import type { Client } from '@tradesman/contract/api/clients';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClients } from '../../../data/clients';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { itemsOf, PagedList, withItems } from '../../../ui/paged-list';
import { SearchField } from '../../../ui/search-field';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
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
    <Sheet tall scroll={false} title={title} onClose={onClose}>
      <Stack padX={4} padY={1}>
        <SearchField
          label={t('client.search')}
          hideLabel
          value={text}
          onChangeText={setText}
          maxLength={100}
          autoCapitalize="words"
          autoFocus
        />
      </Stack>
      <PagedList
        key={searched}
        gap={2}
        query={withItems(query, clients)}
        header={
          !only && (
            <Button
              variant="secondary"
              icon={UserPlus}
              label={t('client.new')}
              onPress={() => setAdding(true)}
            />
          )
        }
        renderItem={(client) => (
          <Card divided>
            <ClientListRow client={client} onPress={onPick} />
          </Card>
        )}
        empty={<Banner announce tone="muted" message={nobody} />}
      />
      {adding && <NewClientSheet typed={text.trim()} onDone={onPick} onClose={() => setAdding(false)} />}
    </Sheet>
  );
}
