import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvoices, useTakings } from '../../../data/invoices';
import { dotted } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Loaded } from '../../../ui/loaded';
import { PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { InvoiceCard } from '../invoice-cards';
import { MonthsCard } from './months-card';
import { SpreadsheetSheet } from './spreadsheet-sheet';
import { OwedRow } from './takings-cards';

const TABS = ['owed', 'all', 'months'] as const;

export function InvoicesScreen(): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'takings' });
  const wanted = useLocalSearchParams<{ tab?: string }>().tab;
  const tab = TABS.find((each) => each === wanted) ?? 'owed';
  const queries = useQueryClient();
  const takings = useTakings();
  const [exporting, setExporting] = useState(false);
  const refresh = (): Promise<void> => queries.invalidateQueries();

  const tabs = (
    <SegmentedControl
      label={t('title')}
      options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
      value={tab}
      onChange={(value) => router.setParams({ tab: value })}
    />
  );
  const owed = takings.data?.items.filter((each) => each.owed > 0) ?? [];
  const totals = tab === 'owed' && owed.length > 0 && (
    <Card divided>
      {owed.map((each) => (
        <OwedRow key={each.currency} takings={each} />
      ))}
    </Card>
  );
  return (
    <Screen
      back
      title={t('title')}
      scroll={tab === 'months'}
      onRefresh={refresh}
      action={
        <Button
          small
          variant="quiet"
          icon={Download}
          label={t('export')}
          onPress={() => setExporting(true)}
        />
      }
    >
      {tab === 'months' ? (
        <>
          {tabs}
          <Loaded query={takings}>
            {({ items }) =>
              items.length > 0 ? (
                items.map((each) => <MonthsCard key={each.currency} takings={each} />)
              ) : (
                <NoInvoices />
              )
            }
          </Loaded>
        </>
      ) : (
        <InvoiceList unpaid={tab === 'owed'} onRefresh={refresh}>
          {tabs}
          {totals}
        </InvoiceList>
      )}
      {exporting && <SpreadsheetSheet onClose={() => setExporting(false)} />}
    </Screen>
  );
}

interface InvoiceListProps {
  unpaid: boolean;
  onRefresh: () => unknown;
  /** Above the list. */
  children: ReactNode;
}

function InvoiceList({ unpaid, onRefresh, children }: InvoiceListProps): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'takings' });
  return (
    <PagedList
      query={useInvoices(unpaid ? { unpaid } : {})}
      header={children}
      onRefresh={onRefresh}
      empty={unpaid ? <EmptyState icon={CircleCheck} tone="good" title={t('nothingOwed')} /> : <NoInvoices />}
      renderItem={(invoice) => (
        <InvoiceCard
          invoice={invoice}
          title={invoice.clientName}
          detail={dotted(invoice.number, invoice.title)}
        />
      )}
    />
  );
}

function NoInvoices(): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'takings' });
  return (
    <EmptyState
      icon={FileText}
      title={t('none')}
      message={t('noneHint')}
      action={{ label: t('openBookings'), onPress: () => router.dismissTo('/bookings') }}
    />
  );
}
