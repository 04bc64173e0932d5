import { papersApi } from '@tradesman/contract/api/papers';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvoices } from '../../../data/invoices';
import { useDownload } from '../../../data/use-download';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Loaded } from '../../../ui/loaded';
import { itemsOf } from '../../../ui/paged-list';
import { Text } from '../../../ui/text';

/** For someone who is about to leave. It draws nothing unless they have issued or received an invoice. */
export function OwnInvoicesOffer(): ReactNode {
  const { t } = useTranslation('invoices');
  const invoices = useInvoices({ limit: 1 });
  const download = useDownload(papersApi.allInvoices, `${t('file.invoices')}.zip`);
  return (
    <Loaded query={invoices} skeleton={null}>
      {(pages) =>
        itemsOf(pages).length > 0 && (
          <Card>
            <Text>{t('leaving.warning')}</Text>
            <Button
              variant="secondary"
              icon={Download}
              label={t('leaving.download')}
              busy={download.isPending}
              onPress={() => download.mutate({})}
            />
          </Card>
        )
      }
    </Loaded>
  );
}
