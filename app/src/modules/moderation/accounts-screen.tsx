import { ACCOUNT_LISTS, type AccountList, type FoundAccount } from '@tradesman/contract/api/moderation';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFoundAccounts } from '../../data/operator';
import { onDeviceClock } from '../../text/device-clock';
import { useFormats } from '../../text/formats';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SegmentedControl } from '../../ui/segmented-control';
import { useDebounced } from '../../ui/use-debounced';
import { AccountMenu } from './account-menu';
import { AccountSummary } from './account-summary';
import { SetupSummary } from './setup-summary';

export function AccountsScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const [typed, setTyped] = useState('');
  const [list, setList] = useState<AccountList>('everyone');
  const sought = useDebounced(typed).trim();
  return (
    <Screen back scroll={false} title={t('accounts.title')}>
      <PagedList
        query={useFoundAccounts(sought, list)}
        header={
          <>
            <SearchField label={t('accounts.search')} value={typed} onChangeText={setTyped} />
            {!sought && (
              <SegmentedControl
                label={t('accounts.title')}
                value={list}
                onChange={setList}
                options={ACCOUNT_LISTS.map((value) => ({ value, label: t(`accounts.lists.${value}`) }))}
              />
            )}
          </>
        }
        renderItem={(account) => <AccountCard account={account} />}
        empty={
          <EmptyState icon={Search} title={t(sought ? 'accounts.noneFound' : `accounts.none.${list}`)} />
        }
      />
    </Screen>
  );
}

function AccountCard({ account }: { account: FoundAccount }): ReactNode {
  const { t } = useTranslation('moderation');
  const { dateWithYear, trades } = useFormats();
  const { setup, joinedAt, suspensionReason } = account;
  return (
    <Card gap={2} label={account.displayName}>
      <AccountSummary
        account={account}
        hasProfile={!setup?.stepsLeft.includes('profile')}
        kind={trades(setup?.trades ?? [])}
        note={t('accounts.joined', { date: dateWithYear(onDeviceClock(joinedAt)) })}
        menu={<AccountMenu account={account} />}
      />
      {setup && !suspensionReason && <SetupSummary {...setup} />}
    </Card>
  );
}
