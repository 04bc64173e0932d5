import type { Service } from '@tradesman/contract/api/tradespeople';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../text/formats';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

interface ServiceRowsProps {
  services: Service[];
  onPress?: (service: Service) => void;
}

export function ServiceRows({ services, onPress }: ServiceRowsProps): ReactNode {
  const formats = useFormats();
  return (
    <Card divided>
      {services.map((service) => (
        <ListRow
          key={service.id}
          title={service.name}
          detail={formats.duration(service.durationMinutes)}
          onPress={onPress && (() => onPress(service))}
          aside={<ServicePrice service={service} />}
        />
      ))}
    </Card>
  );
}

export function ServicePrice({ service }: { service: Pick<Service, 'priceFrom' | 'currency'> }): ReactNode {
  const { t } = useTranslation('tradespeople');
  const formats = useFormats();
  if (service.priceFrom === null) return <Text color="muted">{t('onQuote')}</Text>;
  return (
    <Text color="muted">
      {t('from')} <Text variant="strong">{formats.money(service.priceFrom, service.currency)}</Text>
    </Text>
  );
}
