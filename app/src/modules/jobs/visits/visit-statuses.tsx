import type { Series } from '@tradesman/contract/api/series';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { Divider } from '../../../ui/divider';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { STATUS_LOOKS } from '../bookings/status-badge';

/** On the card of a job with several visits: how each stands. */
export function VisitStatuses({ series: { nearby, total } }: { series: Series }): ReactNode {
  const { t } = useTranslation(['visits', 'bookings']);
  const formats = useFormats();
  return (
    <>
      <Divider />
      <Stack gap={1}>
        {nearby.map(({ id, status, localStart }) => {
          const { icon, tone } = STATUS_LOOKS[status];
          return (
            <Row key={id} gap={1}>
              <Text grow variant="small">
                {formats.dateAndTime(localStart)}
              </Text>
              <Icon icon={icon} size="small" color={tone} />
              <Text variant="small" color={tone}>
                {t(`bookings:status.${status}`)}
              </Text>
            </Row>
          );
        })}
        {total > nearby.length && (
          <Text variant="small" color="muted">
            {t('others', { count: total - nearby.length })}
          </Text>
        )}
      </Stack>
    </>
  );
}
