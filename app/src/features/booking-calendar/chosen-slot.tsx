import type { Slot } from '@tradesman/contract/api/availability';
import type { Service } from '@tradesman/contract/api/tradespeople';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../text/formats';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

export function ChosenSlot({ slot, service }: { slot?: Slot; service?: Service }): ReactNode {
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  if (!slot || !service) return null;
  return (
    <Row justify="between">
      <Text variant="strong">{`${formats.dateAndTime(slot.localStart)}–${formats.time(slot.localEnd)}`}</Text>
      {service.priceFrom !== null && (
        <Text variant="small" color="muted">
          {t('priceFrom', { price: formats.money(service.priceFrom, service.currency) })}
        </Text>
      )}
    </Row>
  );
}
