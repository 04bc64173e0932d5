import type { Takings } from '@tradesman/contract/api/invoices';
import { sumOf } from '@tradesman/contract/rules/totals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { ShareBar } from '../../../ui/share-bar';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';

/** Each month since the first in which something was paid, latest first. */
export function MonthsCard({ takings: { months, currency } }: { takings: Takings }): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'takings' });
  const formats = useFormats();
  const amounts = months.map(({ paid }) => paid);
  const top = Math.max(...amounts) || 1;
  const shown = months.slice(amounts.findIndex((paid) => paid > 0)).reverse();
  return (
    <Card gap={4}>
      <Stack gap={0}>
        <Text variant="small" color="muted">
          {t('paidInAYear')}
        </Text>
        <Text variant="title" level={2}>
          {formats.money(sumOf(amounts), currency)}
        </Text>
      </Stack>
      <Stack role="list">
        {shown.map(({ month, paid }) => (
          <Stack key={month} gap={1} accessible role="listitem">
            <Row wrap justify="between">
              <Text>{formats.monthTitle(`${month}-01`)}</Text>
              <Text variant="strong">{formats.exactMoney(paid, currency)}</Text>
            </Row>
            <ShareBar share={paid / top} />
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
