import { TRADES } from '@tradesman/contract/rules/trades';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedAddresses } from '../../../data/account';
import { failedWith } from '../../../data/client';
import { useJob } from '../../../data/jobs';
import { useUserIfAny } from '../../../data/session';
import { useTradespeople } from '../../../data/tradespeople';
import { LoadingScreen } from '../../../ui/loading-screen';
import { useSearchPoint } from '../../places/use-search-point';
import { firstAddress, firstJobValues } from '../booking-calendar/booking-values';
import { CustomersOnlyScreen } from '../booking-calendar/customers-only-screen';
import { useResumedRequest } from '../booking-calendar/use-guest-request';
import { GoneScreen } from '../tradesperson/gone-screen';
import { useBackToProfile } from '../tradesperson/use-back-to-profile';
import { AskForm, type GuestEnquiry } from './ask-form';

/** `to` is a first person to ask, and `from` an earlier job to start from. */
type Params = { to?: string; from?: string; trade?: string; description?: string };

export function AskScreen(): ReactNode {
  const { t } = useTranslation('enquiries');
  const { to, from = '', trade, description } = useLocalSearchParams<Params>();
  const user = useUserIfAny();
  const resumed = useResumedRequest<GuestEnquiry>('/ask');
  const tradespersonIds = to ? [to] : [];
  const [profile] = useTradespeople(tradespersonIds);
  const addresses = useSavedAddresses();
  const earlier = useJob(from, from !== '');
  const { point: searched } = useSearchPoint();
  const goBack = useBackToProfile(to);
  if (user?.role === 'tradesperson') return <CustomersOnlyScreen tradespersonId={to} />;
  if (failedWith(profile?.error, 'not_found') && !profile.data) return <GoneScreen />;

  const ownReads = user ? [addresses, from ? earlier : undefined] : [];
  const awaited = [profile, ...ownReads].find((query) => query && !query.data);
  if (awaited || searched === undefined || resumed === undefined)
    return <LoadingScreen back={goBack} title={t('ask.title')} query={awaited} />;
  const address = firstAddress(profile?.data, {
    earlier: earlier.data,
    saved: addresses.data?.items ?? [],
    searched,
  });
  return (
    <AskForm
      onBack={goBack}
      firstValues={{ ...firstJobValues(address, earlier.data, description), tradespersonIds }}
      resumed={resumed}
      searched={searched}
      trade={TRADES.find((known) => known === trade) ?? earlier.data?.trades[0]}
    />
  );
}
