import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import type { Position } from '@tradesman/contract/rules/distance';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { useSearchPoint } from '../../places/use-search-point';
import { OtherTradespeople } from '../../search/other-tradespeople';

interface FindSomeoneElseProps {
  insteadOf: Tradesperson;
  address: Position | undefined;
  onChoose: (tradespersonId: string) => void;
}

/** The form's main action when there is no slot to book. */
export function FindSomeoneElse({ insteadOf, address, onChoose }: FindSomeoneElseProps): ReactNode {
  const { t } = useTranslation('bookings');
  const { point } = useSearchPoint();
  const [looking, setLooking] = useState(false);
  const close = (): void => setLooking(false);
  const near = address ?? point ?? { lat: insteadOf.baseLat, lon: insteadOf.baseLon };
  return (
    <>
      <Button label={t('others.find')} onPress={() => setLooking(true)} />
      {looking && (
        <Sheet tall scroll={false} title={t('others.find')} onClose={close}>
          <OtherTradespeople insteadOf={insteadOf} near={near} onChoose={onChoose} onOpenSearch={close} />
        </Sheet>
      )}
    </>
  );
}
