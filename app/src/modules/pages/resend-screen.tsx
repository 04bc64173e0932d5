import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking } from '../../data/bookings';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { OtherTradespeople } from '../search/other-tradespeople';

/** Who else could take a job that fell through or is due again. Choosing one opens their calendar, filled in. */
export function ResendScreen(): ReactNode {
  const { t } = useTranslation('bookings');
  const query = useBooking(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      back
      title={t(query.data?.status === 'completed' ? 'others.find' : 'sendElsewhere')}
      scroll={!query.data}
    >
      <Loaded query={query}>
        {({ id, status, tradespersonId, trades, serviceName, description, lat, lon }) =>
          lat !== null &&
          lon !== null && (
            <OtherTradespeople
              insteadOf={{ id: tradespersonId, trades }}
              job={{ serviceName, description }}
              isDone={status === 'completed'}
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
