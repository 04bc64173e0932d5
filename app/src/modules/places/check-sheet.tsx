import { MAX_ADDRESS_QUERY_LENGTH, type PlaceFeature } from '@tradesman/contract/api/places';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PinMap } from '../../map/pin-map';
import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { lineAt, type Address } from './address';
import { TownField } from './town-field';

interface CheckSheetProps {
  address: Address;
  /** Names a button that does what closing the sheet does. */
  backLabel?: string;
  onConfirm: (address: Address) => void;
  onClose: () => void;
}

/** For a door that we do not hold: the user checks its line and town, and moves a pin to it. */
export function CheckSheet({ address, backLabel, onConfirm, onClose }: CheckSheetProps): ReactNode {
  const { t } = useTranslation('places', { keyPrefix: 'confirm' });
  const [draft, setDraft] = useState(address);
  // The address as it stood when its town was chosen. Typing and moving the pin leave this alone.
  const [start, setStart] = useState(address);
  // A new map is drawn to send the pin somewhere, so that this is not taken for the user's own move.
  const [mapsShown, setMapsShown] = useState(1);
  const hasMoved = draft.lat !== start.lat || draft.lon !== start.lon;
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const change = (changes: Partial<Address>): void => setDraft((before) => ({ ...before, ...changes }));
  const line = draft.line.trim();

  function moveTo(town: PlaceFeature): void {
    const moved = { ...draft, ...lineAt(draft.line, town) };
    setDraft(moved);
    setStart(moved);
    setMapsShown(mapsShown + 1);
  }

  function confirm(): void {
    if (line) onConfirm({ ...draft, line, isTown: false });
    else setWasSubmitted(true);
  }

  function putPinBack(): void {
    setDraft({ ...start, line: draft.line });
    setMapsShown(mapsShown + 1);
  }

  return (
    <Sheet tall title={t('title')} footer={<Button label={t('use')} onPress={confirm} />} onClose={onClose}>
      <TextField
        label={t('line')}
        error={wasSubmitted && !line ? t('lineNeeded') : undefined}
        value={draft.line}
        onChangeText={(line) => change({ line })}
        maxLength={MAX_ADDRESS_QUERY_LENGTH}
        autoCorrect={false}
        autoComplete="address-line1"
      />
      <TownField address={start} onChange={moveTo} />
      <Section title={t('pin')} hint={t(draft.exactPosition ? 'pinPlaced' : 'pinHint')}>
        <PinMap key={mapsShown} start={start} onChange={change} onUndo={hasMoved ? putPinBack : undefined} />
      </Section>
      {!!backLabel && <Button variant="quiet" label={backLabel} onPress={onClose} />}
    </Sheet>
  );
}
