import type { LogEntry } from '@tradesman/contract/api/moderation';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionLog } from '../../data/operator';
import { dotted, useFormats } from '../../text/formats';
import { onDeviceClock } from '../../text/device-clock';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function LogScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  return (
    <Screen back scroll={false} title={t('log.title')}>
      <PagedList
        query={useActionLog()}
        renderItem={(entry) => <EntryCard entry={entry} />}
        empty={<EmptyState icon={ScrollText} title={t('log.none')} message={t('log.noneHint')} />}
      />
    </Screen>
  );
}

function EntryCard({ entry }: { entry: LogEntry }): ReactNode {
  const { t } = useTranslation('moderation');
  const { dateWithYear, time } = useFormats();
  const at = onDeviceClock(entry.createdAt);
  const who = entry.operator ? t('log.by', { name: entry.operator.displayName }) : t('log.byCommand');
  return (
    <Card gap={1}>
      <Text variant="strong">{dotted(t(`log.actions.${entry.action}`), entry.subject.displayName)}</Text>
      {!!entry.detail && <Text>{entry.detail}</Text>}
      <Text variant="small" color="muted">
        {dotted(who, dateWithYear(at), time(at))}
      </Text>
    </Card>
  );
}
