import type { Service } from '@tradesman/contract/api/tradespeople';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnAvailability } from '../../../data/availability';
import { useOwnServices } from '../../../data/tradespeople';
import { Banner } from '../../../ui/banner';
import { EmptyState } from '../../../ui/empty-state';
import { Loaded } from '../../../ui/loaded';
import { ServiceRows } from '../service-rows';
import { UnfitServices } from './unfit-services';
import { useLacksHours } from './use-setup-steps';

export function OwnServices({ onEdit }: { onEdit: (service: Service) => void }): ReactNode {
  const { t } = useTranslation('tradespeople');
  const services = useOwnServices();
  const hours = useOwnAvailability().data;
  const lacksHours = useLacksHours();
  return (
    <Loaded query={services}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState icon={Wrench} title={t('service.none')} message={t('service.noneHint')} />
        ) : (
          <>
            <ServiceRows services={items} onPress={onEdit} />
            {hours && <UnfitServices hours={hours} />}
            <Banner message={lacksHours && t('service.noHours')} />
          </>
        )
      }
    </Loaded>
  );
}
