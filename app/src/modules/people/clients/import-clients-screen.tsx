import { clientsApi } from '@tradesman/contract/api/clients';
import { MAX_CLIENTS_FILE_BYTES } from '@tradesman/contract/rules/client-files';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useSendFile } from '../../../data/uploads';
import { SHOWS_OWN_ERRORS } from '../../../data/use-endpoint';
import { useDevice } from '../../../device/device';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { ImportReview } from './import-review';

const SOURCES = ['iphone', 'android', 'google', 'outlook', 'sheet'] as const;
const WANTED = { extensions: ['.vcf', '.vcard', '.csv', '.tsv', '.txt'], maxBytes: MAX_CLIENTS_FILE_BYTES };

export function ImportClientsScreen(): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'import' });
  const { files } = useDevice();
  const online = useOnline();
  const [fileName, setFileName] = useState('');
  const [problem, setProblem] = useState<string>();
  const preview = useSendFile(clientsApi.previewImport, SHOWS_OWN_ERRORS);

  async function chooseFile(): Promise<void> {
    const picked = await files.pick(WANTED);
    if (!picked) return;
    setFileName(picked.name);
    setProblem(picked.bytes ? undefined : t('tooLarge', { megabytes: WANTED.maxBytes / 2 ** 20 }));
    // The server tells a vCard from a table by its bytes.
    if (picked.bytes) preview.mutate({ bytes: picked.bytes, type: 'text/csv' });
  }

  if (preview.isSuccess)
    return (
      <ImportReview
        fileName={fileName}
        file={preview.variables}
        preview={preview.data}
        onBack={preview.reset}
      />
    );

  const footer = (
    <>
      <Banner tone="danger" message={problem ?? preview.error?.message} />
      <Button
        icon={FileUp}
        label={t('choose')}
        busy={preview.isPending}
        disabled={!online}
        onPress={() => void chooseFile().catch(() => setProblem(t('cannotOpen')))}
      />
    </>
  );
  return (
    <Screen back title={t('title')} footer={footer}>
      <Text color="muted">{t('explanation')}</Text>
      <Card divided>
        {SOURCES.map((source) => (
          <ListRow key={source} title={t(`sources.${source}`)} detail={t(`help.${source}`)} />
        ))}
      </Card>
    </Screen>
  );
}
