import { MAX_ADDRESS_QUERY_LENGTH } from '@tradesman/contract/api/places';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { PinMap } from '../map/pin-map';
import type { Address } from './address';

interface CheckSheetProps {
  address: Address;
  /** Names a button that does what closing the sheet does. */
  backLabel?: string;
  onConfirm: (address: Address) => void;
  onClose: () => void;
}

/** For a door that we do not hold: the user checks its line and moves a pin to it. */
export function CheckSheet({ address, backLabel, onConfirm, onClose }: CheckSheetProps): ReactNode {
  const { t } = useTranslation('places', { keyPrefix: 'confirm' });
  const [draft, setDraft] = useState(address);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const change = (changes: Partial<Address>): void => setDraft((before) => ({ ...before, ...changes }));
  const line = draft.line.trim();

  function confirm(): void {
    if (line) onConfirm({ ...draft, line, isTown: false });
    else setWasSubmitted(true);
  }

  const footer = (
    <>
      <Button label={t('use')} onPress={confirm} />
      {!!backLabel && <Button variant="quiet" label={backLabel} onPress={onClose} />}
    </>
  );
  return (
    <Sheet tall title={t('title')} footer={footer} onClose={onClose}>
      <TextField
        label={t('line')}
        hint={[draft.postcode, draft.city].filter(Boolean).join(' ')}
        error={wasSubmitted && !line ? t('lineNeeded') : undefined}
        value={draft.line}
        onChangeText={(line) => change({ line })}
        maxLength={MAX_ADDRESS_QUERY_LENGTH}
        autoCorrect={false}
        autoComplete="address-line1"
      />
      <Section title={t('pin')} hint={t(draft.exactPosition ? 'pinPlaced' : 'pinHint')}>
        <PinMap start={address} onChange={change} />
      </Section>
    </Sheet>
  );
}
