import { MAX_ADDRESS_QUERY_LENGTH } from '@tradesman/contract/api/places';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { PinMap } from '../map/pin-map';
import type { Address } from './address';

interface ConfirmAddressSheetProps {
  draft: Address;
  onConfirm: (address: Address) => void;
  onClose: () => void;
}

/** For a door that we do not hold: the user checks its line and moves a pin to it. */
export function ConfirmAddressSheet({ draft, onConfirm, onClose }: ConfirmAddressSheetProps): ReactNode {
  const { t } = useTranslation('places');
  const [address, setAddress] = useState(draft);
  const [tried, setTried] = useState(false);
  const line = address.line.trim();

  function confirm(): void {
    if (line) onConfirm({ ...address, line });
    else setTried(true);
  }

  return (
    <Sheet
      visible
      tall
      title={t('confirm.title')}
      onClose={onClose}
      footer={<Button label={t('confirm.use')} onPress={confirm} />}
    >
      <TextField
        label={t('confirm.line')}
        hint={[draft.postcode, draft.city].filter(Boolean).join(' ')}
        error={tried && !line ? t('confirm.lineNeeded') : undefined}
        value={address.line}
        onChangeText={(next) => setAddress({ ...address, line: next })}
        maxLength={MAX_ADDRESS_QUERY_LENGTH}
        autoCorrect={false}
        autoComplete="address-line1"
      />
      <Section title={t('confirm.pin')} hint={t('confirm.pinHint')}>
        <PinMap
          position={address}
          onChange={(position) => setAddress((current) => ({ ...current, ...position }))}
        />
      </Section>
    </Sheet>
  );
}
