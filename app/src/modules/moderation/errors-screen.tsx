import { MONITORED_DAYS, type ClientError } from '@tradesman/contract/api/monitoring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientErrors } from '../../data/monitoring';
import { dotted, useFormats } from '../../text/formats';
import { onDeviceClock } from '../../text/device-clock';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export function ErrorsScreen(): ReactNode {
  const { t } = useTranslation(['monitoring', 'moderation']);
  return (
    <Screen back scroll={false} title={t('moderation:errors.title')}>
      <PagedList
        query={useClientErrors()}
        empty={
          <EmptyState icon={CircleCheck} tone="good" title={t('errors.none', { days: MONITORED_DAYS })} />
        }
        renderItem={(error) => <ErrorCard error={error} />}
      />
    </Screen>
  );
}

function ErrorCard({ error }: { error: ClientError }): ReactNode {
  const { t } = useTranslation('monitoring');
  const formats = useFormats();
  const [open, setOpen] = useState(false);
  const when = (instant: string): string => formats.dateAndTime(onDeviceClock(instant));
  const title = [error.type, error.message].filter(Boolean).join(': ');
  return (
    <>
      <Card gap={2} onPress={() => setOpen(true)}>
        <Row justify="between" wrap>
          <Badge
            label={t(`errors.kinds.${error.kind}`)}
            tone={error.kind === 'crashed_screen' ? 'danger' : 'waiting'}
            icon={CircleAlert}
          />
          <Text variant="smallStrong">{t('errors.times', { count: error.count })}</Text>
        </Row>
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="muted">
          {dotted(
            error.screen,
            `${t(`errors.platforms.${error.platform}`)} ${error.appVersion}`,
            when(error.lastSeenAt),
          )}
        </Text>
      </Card>
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Text color="muted">{t('errors.firstSeen', { when: when(error.firstSeenAt) })}</Text>
          <Text variant="small" selectable>
            {error.stack}
          </Text>
        </Sheet>
      )}
    </>
  );
}
