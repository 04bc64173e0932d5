import type { LogbookYear } from '@tradesman/contract/api/logbook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../../text/formats';
import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';

export function YearHeading({ year, years }: { year: number; years: LogbookYear[] }): ReactNode {
  const { t } = useTranslation(['logbook', 'bookings']);
  const formats = useFormats();
  const { totals = [], completedJobs = 0 } = years.find((each) => each.year === year) ?? {};
  const spent = totals.map(({ amount, currency, jobs }) =>
    t('total', { amount: formats.money(amount, currency), count: jobs }),
  );
  return (
    <Row wrap justify="between" align="baseline">
      <Text variant="heading">{year}</Text>
      <Text variant="small" color="muted">
        {dotted(...spent) || (completedJobs > 0 && t('bookings:list.jobs', { count: completedJobs }))}
      </Text>
    </Row>
  );
}
