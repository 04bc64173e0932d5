import type { Client } from '@tradesman/contract/api/clients';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClients } from '../../../data/clients';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { SearchField } from '../../../ui/search-field';
import { Stack } from '../../../ui/stack';
import { useDebounced } from '../../../ui/use-debounced';
import { ClientListRow } from './client-list-row';
import { NewClientSheet } from './new-client-sheet';

const openImport = (): void => router.push('/pro/import-clients');

export function ClientsScreen(): ReactNode {
  const { t } = useTranslation('clients');
  const [text, setText] = useState('');
  const [adding, setAdding] = useState(false);
  const searched = useDebounced(text.trim());

  function open({ id }: Client): void {
    setAdding(false);
    router.push(`/pro/client/${id}`);
  }

  return (
    <Screen
      back
      scroll={false}
      title={t('title')}
      action={<Button small variant="quiet" icon={FileUp} label={t('import.open')} onPress={openImport} />}
      footer={<Button icon={UserPlus} label={t('new')} onPress={() => setAdding(true)} />}
    >
      <Stack padX={4} padY={1}>
        <SearchField hideLabel label={t('search')} value={text} onChangeText={setText} maxLength={100} />
      </Stack>
      <PagedList
        // A new search starts from the top.
        key={searched}
        gap={2}
        query={useClients(searched)}
        renderItem={(client) => (
          <Card divided>
            <ClientListRow client={client} onPress={open} />
          </Card>
        )}
        empty={
          searched ? (
            <EmptyState icon={SearchX} title={t('noMatch')} message={t('noMatchHint')} />
          ) : (
            <EmptyState
              icon={Users}
              title={t('none')}
              message={t('noneHint')}
              action={{ label: t('import.title'), onPress: openImport }}
            />
          )
        }
      />
      {adding && <NewClientSheet typed={text.trim()} onDone={open} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
