import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import type { HomeSearch } from './use-home-search';

/** The way from the results to an enquiry, which takes the trade and the typed text along. */
export function AskOffer({ search: { query, understood, description } }: { search: HomeSearch }): ReactNode {
  const { t } = useTranslation('enquiries', { keyPrefix: 'ask' });
  const params = { trade: query.trade ?? understood[0], description };
  return (
    <Card divided>
      <ListRow
        icon={MessagesSquare}
        title={t('offer')}
        detail={t('offerHint')}
        onPress={() => router.push({ pathname: '/ask', params })}
      />
    </Card>
  );
}
