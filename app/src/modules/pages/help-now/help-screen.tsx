import { TRADES } from '@tradesman/contract/rules/trades';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedAddresses } from '../../../data/account';
import { useEnquiry } from '../../../data/jobs';
import { useUserIfAny } from '../../../data/session';
import { Screen } from '../../../ui/screen';
import { Skeleton } from '../../../ui/skeleton';
import { useSearchPoint } from '../../places/use-search-point';
import { firstAddress, firstJobValues } from '../booking-calendar/booking-values';
import { CustomersOnlyScreen } from '../booking-calendar/customers-only-screen';
import { useResumedRequest } from '../booking-calendar/use-guest-request';
import { HelpForm, type GuestCall } from './help-form';

/** `to` is someone to ask before the nearest, and `from` an enquiry that came to nothing. */
type Params = { trade?: string; description?: string; to?: string; from?: string };

/** A read that fails does not hold the form back, since its advice needs no connection. */
export function HelpScreen(): ReactNode {
  const { t } = useTranslation('helpNow');
  const { trade, description, to, from } = useLocalSearchParams<Params>();
  const user = useUserIfAny();
  const resumed = useResumedRequest<GuestCall>('/help');
  const saved = useSavedAddresses().data?.items ?? [];
  const fruitless = useEnquiry(from);
  const { point: searched } = useSearchPoint();
  if (user?.role === 'tradesperson') return <CustomersOnlyScreen />;
  if (searched === undefined || resumed === undefined || fruitless.isLoading) {
    return (
      <Screen back title={t('title')}>
        <Skeleton />
      </Screen>
    );
  }

  const askedBefore = fruitless.data?.jobs ?? [];
  const [earlier] = askedBefore;
  return (
    <HelpForm
      firstValues={firstJobValues(
        firstAddress(undefined, { earlier, saved, searched }),
        earlier,
        description,
      )}
      firstTrade={resumed?.trade ?? TRADES.find((known) => known === trade)}
      preferredId={to}
      resumed={resumed}
      searched={searched ?? undefined}
      askedBefore={askedBefore.map(({ tradespersonId }) => tradespersonId)}
    />
  );
}
