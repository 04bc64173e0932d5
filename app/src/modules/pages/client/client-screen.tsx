import type { ClientRecord } from '@tradesman/contract/api/clients';
import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../../data/client';
import { useClient } from '../../../data/clients';
import { ChangeRow } from '../../../editing/change-row';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { ListRow } from '../../../ui/list-row';
import { Loaded } from '../../../ui/loaded';
import { Screen } from '../../../ui/screen';
import { OwedByClient } from '../../billing/invoice-cards';
import type { ClientFieldName } from '../../people/clients/client-fields';
import { EditClientSheet } from '../../people/clients/edit-client-sheet';
import { ClientCard } from './client-card';
import { ClientJobs } from './client-jobs';
import { MergeClient } from './merge-client';
import { RemoveClient } from './remove-client';
import { TrustedSwitch } from './trusted-switch';

const DETAILS: ClientFieldName[] = ['name', 'phone', 'email', 'addressLine'];

export function ClientScreen(): ReactNode {
  const { t } = useTranslation('clients');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useClient(id);
  const [editing, setEditing] = useState<ClientFieldName[]>();

  if (failedWith(query.error, 'not_found'))
    return (
      <Screen back title={t('one')}>
        <EmptyState icon={UserX} title={t('gone')} message={t('goneHint')} />
      </Screen>
    );

  const edit = (
    <Button small variant="quiet" icon={Pencil} label={t('edit')} onPress={() => setEditing(DETAILS)} />
  );
  const addJob = (
    <Button icon={Plus} label={t('addJob')} onPress={() => router.push(`/pro/add-job?clientId=${id}`)} />
  );
  return (
    <Screen
      back
      title={t('one')}
      action={query.data?.removed === false && edit}
      footer={query.data && addJob}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(client) => (
          <>
            <ClientCard client={client} />
            {client.removed ? (
              <Banner tone="muted" message={t('removedHint')} />
            ) : (
              <Card divided>
                <NoteRow client={client} onPress={() => setEditing(['note'])} />
                {!!client.userId && <TrustedSwitch client={client} />}
              </Card>
            )}
            <OwedByClient clientId={id} />
            <ClientJobs clientId={id} />
            {!client.removed && <MergeClient client={client} />}
            <RemoveClient client={client} />
            {editing && (
              <EditClientSheet client={client} fields={editing} onClose={() => setEditing(undefined)} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function NoteRow({ client: { note }, onPress }: { client: ClientRecord; onPress: () => void }): ReactNode {
  const { t } = useTranslation('clients');
  return note ? (
    <ChangeRow icon={FileText} title={t('notes')} detail={note} onPress={onPress} />
  ) : (
    <ListRow icon={FileText} title={t('addNote')} detail={t('noteHint')} onPress={onPress} />
  );
}
