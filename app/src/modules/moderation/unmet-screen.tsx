import type { UnmetTown } from '@tradesman/contract/api/demand';
import { MONITORED_DAYS } from '@tradesman/contract/api/monitoring';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnmetSearches } from '../../data/operator';
import { dotted } from '../../text/formats';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { ShareBar } from '../../ui/share-bar';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

export function UnmetScreen(): ReactNode {
  const { t } = useTranslation('moderation', { keyPrefix: 'unmet' });
  return (
    <Screen back scroll={false} title={t('title')}>
      <PagedList
        query={useUnmetSearches()}
        header={<Text color="muted">{t('hint', { days: MONITORED_DAYS })}</Text>}
        renderItem={(town) => <TownCard town={town} />}
        empty={<EmptyState icon={SearchX} title={t('none')} message={t('noneHint')} />}
      />
    </Screen>
  );
}

function TownCard({ town }: { town: UnmetTown }): ReactNode {
  const { t } = useTranslation(['moderation', 'common']);
  return (
    <Card label={town.name}>
      <Section
        title={town.name}
        hint={dotted(town.county, town.countryCode, t('unmet.searches', { count: town.searches }))}
      >
        {town.trades.map(({ trade, searches }) => (
          <Stack key={trade} accessible gap={1}>
            <Row>
              <Text grow>{t(trade ? `common:trades.${trade}` : 'unmet.anyTrade')}</Text>
              <Text variant="strong">{searches}</Text>
            </Row>
            <ShareBar share={searches / town.searches} />
          </Stack>
        ))}
      </Section>
    </Card>
  );
}
