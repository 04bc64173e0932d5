import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bug from 'lucide-react-native/icons/bug';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Flag from 'lucide-react-native/icons/flag';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenReports, useQualificationsToCheck } from '../../data/operator';
import type { Pages } from '../../data/use-endpoint';
import { Card } from '../../ui/card';
import { EyeOff } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { itemsOf } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';

export function OperatorScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const queries = useQueryClient();

  function waiting({ data, hasNextPage }: Pages<{ id: string }>): string | null {
    return data
      ? t(hasNextPage ? 'operator.moreWaiting' : 'operator.waiting', { total: itemsOf(data).length })
      : null;
  }
  const links = [
    { key: 'checks', icon: BadgeCheck, detail: waiting(useQualificationsToCheck()) },
    { key: 'reports', icon: Flag, detail: waiting(useOpenReports()) },
    { key: 'accounts', icon: Users },
    { key: 'hidden', icon: EyeOff },
    { key: 'log', icon: ScrollText },
    { key: 'charts', icon: ChartColumn },
    { key: 'errors', icon: Bug },
  ] as const;

  return (
    <Screen back title={t('operator.title')} onRefresh={() => queries.invalidateQueries()}>
      <Card divided>
        {links.map(({ key, ...row }) => (
          <ListRow
            key={key}
            strong
            {...row}
            title={t(`${key}.title`)}
            onPress={() => router.push(`/operator/${key}`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
