import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import { baseOf } from '@tradesman/contract/rules/service-area';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { useSearchPoint } from '../../places/use-search-point';
import { OtherTradespeople, type ChooseOther } from '../../search/other-tradespeople';
import type { BookingControl } from './booking-values';

interface FindSomeoneElseProps {
  insteadOf: Tradesperson;
  serviceName: string | undefined;
  control: BookingControl;
  variant: 'primary' | 'secondary';
  onChoose: ChooseOther;
}

/** The form's way on when there is nothing to request. */
export function FindSomeoneElse(props: FindSomeoneElseProps): ReactNode {
  const { insteadOf, serviceName, control, variant, onChoose } = props;
  const { t } = useTranslation('bookings');
  const { point } = useSearchPoint();
  const [address, description] = useWatch({ control, name: ['address', 'description'] });
  const [looking, setLooking] = useState(false);
  const close = (): void => setLooking(false);
  const near = address ?? point ?? baseOf(insteadOf);
  return (
    <>
      <Button variant={variant} label={t('others.find')} onPress={() => setLooking(true)} />
      {looking && (
        <Sheet tall scroll={false} title={t('others.find')} onClose={close}>
          <OtherTradespeople
            insteadOf={insteadOf}
            job={{ serviceName, description }}
            near={near}
            onChoose={onChoose}
            onOpenSearch={close}
          />
        </Sheet>
      )}
    </>
  );
}
