import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bug from 'lucide-react-native/icons/bug';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenReports, useQualificationsToCheck, useUnansweredRequests } from '../../data/operator';
import type { Pages } from '../../data/use-endpoint';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { itemsOf } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';

const GROUPS = ['queues', 'demand', 'records', 'health'] as const;

export function OperatorScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const queries = useQueryClient();

  function waiting({ data, hasNextPage }: Pages<{ id: string }>): string | null {
    return data
      ? t(hasNextPage ? 'operator.moreWaiting' : 'operator.waiting', { total: itemsOf(data).length })
      : null;
  }
  const links = [
    { group: 'queues', key: 'checks', icon: BadgeCheck, detail: waiting(useQualificationsToCheck()) },
    { group: 'queues', key: 'reports', icon: Flag, detail: waiting(useOpenReports()) },
    { group: 'demand', key: 'accounts', icon: Users, detail: t('accounts.hint') },
    {
      group: 'demand',
      key: 'unanswered',
      icon: Hourglass,
      detail: waiting(useUnansweredRequests('requested')),
    },
    { group: 'demand', key: 'unmet', icon: SearchX, detail: t('unmet.byTown') },
    { group: 'records', key: 'hidden', icon: EyeOff },
    { group: 'records', key: 'log', icon: ScrollText },
    { group: 'health', key: 'charts', icon: ChartColumn },
    { group: 'health', key: 'errors', icon: Bug },
  ] as const;

  return (
    <Screen back title={t('operator.title')} onRefresh={() => queries.invalidateQueries()}>
      {GROUPS.map((group) => (
        <Section key={group} title={t(`operator.groups.${group}`)}>
          <Card divided>
            {links
              .filter((link) => link.group === group)
              .map((link) => (
                <ListRow
                  key={link.key}
                  strong
                  icon={link.icon}
                  title={t(`${link.key}.title`)}
                  detail={'detail' in link ? link.detail : null}
                  onPress={() => router.push(`/operator/${link.key}`)}
                />
              ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
