import { MAX_ADDRESS_QUERY_LENGTH } from '@tradesman/contract/api/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/section';
import { TextField } from '../../ui/text-field';
import { PinMap } from '../map/pin-map';
import type { Address } from './address';

interface DraftFieldsProps {
  draft: Address;
  lacksLine: boolean | undefined;
  onChange: (changes: Partial<Address>) => void;
}

/** For a door that we do not hold: the user checks its line and moves a pin to it. */
export function DraftFields({ draft, lacksLine, onChange }: DraftFieldsProps): ReactNode {
  const { t } = useTranslation('places');
  return (
    <>
      <TextField
        label={t('confirm.line')}
        hint={[draft.postcode, draft.city].filter(Boolean).join(' ')}
        error={lacksLine ? t('confirm.lineNeeded') : undefined}
        value={draft.line}
        onChangeText={(line) => onChange({ line })}
        maxLength={MAX_ADDRESS_QUERY_LENGTH}
        autoCorrect={false}
        autoComplete="address-line1"
      />
      <Section title={t('confirm.pin')} hint={t('confirm.pinHint')}>
        <PinMap position={draft} onChange={onChange} />
      </Section>
    </>
  );
}
