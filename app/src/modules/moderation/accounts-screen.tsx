import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFoundAccounts } from '../../data/operator';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { useDebounced } from '../../ui/use-debounced';
import { AccountSummary } from './account-summary';
import { HideReviewsButton } from './hide-reviews-button';
import { SuspensionButton } from './suspension-button';

export function AccountsScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const [typed, setTyped] = useState('');
  const sought = useDebounced(typed).trim();
  return (
    <Screen back scroll={false} title={t('accounts.title')}>
      <PagedList
        query={useFoundAccounts(sought)}
        header={
          <SearchField
            label={t('accounts.search')}
            hint={t('accounts.searchHint')}
            value={typed}
            onChangeText={setTyped}
          />
        }
        renderItem={(account) => (
          <Card gap={2} label={account.displayName}>
            <AccountSummary account={account} />
            <Row wrap>
              <HideReviewsButton account={account} />
              <SuspensionButton account={account} />
            </Row>
          </Card>
        )}
        empty={
          <EmptyState icon={Search} title={t(sought ? 'accounts.noneFound' : 'accounts.noneSuspended')} />
        }
      />
    </Screen>
  );
}
