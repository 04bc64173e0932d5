import type { Job } from '@tradesman/contract/api/jobs';
import type { Visit } from '@tradesman/contract/api/own-jobs';
import { quotesApi } from '@tradesman/contract/api/quotes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useUsualPrices } from '../../../data/jobs';
import { useArrivals } from '../../../data/on-call';
import { useSend } from '../../../data/use-endpoint';
import { dotted, useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ButtonPair } from '../../../ui/button-pair';
import { ChoiceChips } from '../../../ui/choice-chips';
import { Loaded } from '../../../ui/loaded';
import { Skeleton } from '../../../ui/skeleton';

/** A time and a tap make a quote for the call-out fee, with its visit. */
export function ArrivalChoice({ job, onDecline }: { job: Job; onDecline: () => void }): ReactNode {
  const { t } = useTranslation('helpNow', { keyPrefix: 'call' });
  const formats = useFormats();
  const online = useOnline();
  const arrivals = useArrivals(job.id);
  const usual = useUsualPrices();
  const offer = useSend(quotesApi.send);
  // The times move on with the clock, so what is kept is how many places after the suggested one the choice lies.
  const [placesLater, setPlacesLater] = useState(0);
  const times = arrivals.data?.items ?? [];
  const suggested = times.findIndex((time) => time.suggested);
  const chosen = times[Math.max(0, suggested + placesLater)] ?? times.at(-1);

  function send({ start, end }: Visit): void {
    const { calloutFee = 0, currency = job.currency } = job.urgentRates ?? {};
    const line = {
      description: t('line'),
      quantity: 1,
      unitPrice: calloutFee,
      taxRate: usual.data?.latest?.taxRate ?? 0,
    };
    offer.mutate({
      params: { id: job.id },
      body: { currency, pricesIncludeTax: true, lines: [line], visits: [{ start, end }] },
    });
  }

  return (
    <>
      <Loaded query={arrivals} skeleton={<Skeleton count={1} />}>
        {({ travelMinutes, localFreeFrom }) => {
          if (!chosen) return <Banner tone="waiting" message={t('noGap')} />;
          const journey = formats.duration(Math.max(1, travelMinutes));
          return (
            <ChoiceChips
              layout="grid"
              label={t('when')}
              hint={dotted(
                localFreeFrom
                  ? t('fromJob', { journey, time: formats.time(localFreeFrom) })
                  : t('fromBase', { journey }),
                formats.zoneNote(chosen.localStart, job.timezone),
              )}
              options={times.map(({ localStart }, place) => ({
                value: place,
                label: formats.time(localStart),
              }))}
              value={times.indexOf(chosen)}
              onChange={(place) => setPlacesLater(place - suggested)}
            />
          );
        }}
      </Loaded>
      <ButtonPair lesser={{ label: t('decline'), disabled: !online, onPress: onDecline }}>
        <Button
          grow
          label={chosen ? t('offer', { time: formats.time(chosen.localStart) }) : t('offerToCome')}
          busy={offer.isPending || (offer.isSuccess && !job.quotes.some(({ id }) => id === offer.data.id))}
          disabled={!online || !chosen || usual.isLoading}
          onPress={() => chosen && send(chosen)}
        />
      </ButtonPair>
      <Banner announce tone="waiting" message={chosen?.busy && t('busyThen')} />
    </>
  );
}
