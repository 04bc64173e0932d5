import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking } from '../../data/bookings';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { OtherTradespeople } from '../search/other-tradespeople';

/** Who else could take a job that fell through. Choosing one opens their calendar with the job filled in. */
export function ResendScreen(): ReactNode {
  const { t } = useTranslation('bookings');
  const query = useBooking(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen back title={t('sendElsewhere')} scroll={!query.data}>
      <Loaded query={query}>
        {({ id, tradespersonId, trades, serviceName, description, lat, lon }) =>
          lat !== null &&
          lon !== null && (
            <OtherTradespeople
              insteadOf={{ id: tradespersonId, trades }}
              job={{ serviceName, description }}
              near={{ lat, lon }}
              onChoose={(otherId, serviceId) =>
                router.push({ pathname: '/book/[id]', params: { id: otherId, serviceId, from: id } })
              }
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
