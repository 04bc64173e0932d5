import { MINUTE, minutesBetween } from '@tradesman/contract/rules/durations';
import { LATEST_ARRIVAL } from '@tradesman/contract/rules/enquiries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { Columns } from '../../../ui/columns';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { LinesCard } from '../../jobs/lines/lines-card';
import { hasPrice } from '../../jobs/quotes/job-stage';
import type { QuoteProps } from '../../jobs/quotes/quote-terms';

/** When they can be there, and at what price. Through the API, an offer may also have no time, or other lines. */
export function OfferTerms({ job: { urgentRates: rates }, quote }: QuoteProps): ReactNode {
  const { t } = useTranslation('helpNow', { keyPrefix: 'terms' });
  const formats = useFormats();
  const [visit] = quote.visits;
  const isSoon = visit && minutesBetween(quote.createdAt, visit.start) * MINUTE <= LATEST_ARRIVAL;
  const time = visit ? (isSoon ? formats.time : formats.dateAndTime)(visit.localStart) : t('noTime');
  const fee = rates && formats.money(rates.calloutFee, rates.currency);
  const total = hasPrice(quote) ? formats.money(quote.total, quote.currency) : fee;
  return (
    <>
      <Columns align="start">
        <Figure label={t('thereBy')} value={time} />
        {!!total && <Figure label={t(total === fee ? 'callOut' : 'quoted')} value={total} />}
        {rates && (
          <Figure
            label={t('afterwards')}
            value={t('anHour', { rate: formats.money(rates.hourlyRate, rates.currency) })}
          />
        )}
      </Columns>
      {total !== fee && (
        <>
          <Banner tone="waiting" message={fee && t('otherFee', { fee })} />
          <LinesCard priced={quote} />
        </>
      )}
      {!!quote.note && <Text>{quote.note}</Text>}
    </>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Stack gap={0} grow accessible>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="heading" level="none">
        {value}
      </Text>
    </Stack>
  );
}
