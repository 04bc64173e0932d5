import { invoicesApi } from '@tradesman/contract/api/invoices';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useOwnToday } from '../../../data/diary';
import { useDownload } from '../../../data/use-download';
import { DateField } from '../../../editing/date-field';
import { Button } from '../../../ui/button';
import { ChoiceChips } from '../../../ui/choice-chips';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { datesOf, PERIODS, type Period } from './periods';

const BEFORE_ANY_INVOICE = '2020-01-01';

export function SpreadsheetSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('invoices');
  const today = useOwnToday();
  const [dates, setDates] = useState(datesOf('thisMonth', today));
  const [period, setPeriod] = useState<Period | null>('thisMonth');
  const { from, to } = dates;
  const download = useDownload(invoicesApi.spreadsheet, `${t('file.invoices')}_${from}_${to}.csv`);

  function choose(chosen: Period | null, changed: Partial<typeof dates>): void {
    setPeriod(chosen);
    setDates({ ...dates, ...changed });
  }

  const footer = (
    <Button
      label={t('spreadsheet.download')}
      busy={download.isPending}
      disabled={!useOnline()}
      onPress={() => download.mutate({ query: dates }, { onSuccess: onClose })}
    />
  );
  return (
    <Sheet title={t('spreadsheet.title')} onClose={onClose} footer={footer}>
      <Text color="muted">{t('spreadsheet.purpose')}</Text>
      <ChoiceChips
        layout="grid"
        label={t('spreadsheet.period')}
        options={PERIODS.map((value) => ({
          value,
          label: t(`spreadsheet.periods.${value}`),
        }))}
        value={period}
        onChange={(chosen) => choose(chosen, datesOf(chosen, today))}
      />
      <Row align="start">
        <DateField
          grow
          label={t('spreadsheet.from')}
          min={BEFORE_ANY_INVOICE}
          max={to}
          value={from}
          onChange={(date) => choose(null, { from: date })}
        />
        <DateField
          grow
          label={t('spreadsheet.to')}
          min={from}
          max={datesOf('thisYear', today).to}
          value={to}
          onChange={(date) => choose(null, { to: date })}
        />
      </Row>
    </Sheet>
  );
}
