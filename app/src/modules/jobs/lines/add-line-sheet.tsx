import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUsualPrices } from '../../../data/jobs';
import { useOwnServices } from '../../../data/tradespeople';
import { fold } from '../../../text/fold';
import { useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { BLANK_LINE, lineAsTyped, type TypedLine, type TypedLines } from './typed-lines';

const MATCHES_SHOWN = 20;

interface KnownLine {
  description: string;
  unitPrice: number | null;
  currency: string;
  /** A service has none. */
  taxRate?: number;
}

interface AddLineSheetProps {
  onAdd: (line: TypedLine) => void;
  onClose: () => void;
}

/** Starts a line from an earlier quote or invoice, from a service, or from what is typed. */
export function AddLineSheet({ onAdd, onClose }: AddLineSheetProps): ReactNode {
  const { t } = useTranslation('lines');
  const formats = useFormats();
  const form = useFormContext<TypedLines>().getValues();
  const [text, setText] = useState('');
  const typed = text.trim();

  const earlier = useUsualPrices().data?.lines ?? [];
  const services = (useOwnServices().data?.items ?? [])
    .filter(({ name }) => !earlier.some(({ description }) => description === name))
    .map(({ name, priceFrom, currency }) => ({ description: name, unitPrice: priceFrom, currency }));
  const matches: KnownLine[] = [...earlier, ...services]
    .filter(({ description }) => fold(description).includes(fold(typed)))
    .slice(0, MATCHES_SHOWN);

  function addKnown({ description, unitPrice, currency, taxRate }: KnownLine): void {
    if (unitPrice === null || currency !== form.currency) return onAdd({ ...BLANK_LINE, description });
    const line = lineAsTyped(
      { description, quantity: 1, unitPrice, taxRate: taxRate ?? 0 },
      form.taxRate,
      formats.language,
    );
    // A line from before they charged tax takes the form's rate.
    onAdd(taxRate ? line : { ...line, taxRate: '' });
  }
  const addTyped = (): void => onAdd({ ...BLANK_LINE, description: typed });

  return (
    <Sheet tall title={t('add')} onClose={onClose}>
      <TextField
        label={t('what')}
        placeholder={t('example')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={typed ? addTyped : undefined}
        returnKeyType="done"
        autoFocus
      />
      {(!!typed || matches.length > 0) && (
        <Card divided>
          {!!typed && (
            <ListRow strong icon={Plus} title={t('addTyped', { typed })} aside={null} onPress={addTyped} />
          )}
          {matches.map((known, index) => (
            <ListRow
              key={index}
              icon={known.taxRate === undefined ? Wrench : RotateCcw}
              title={known.description}
              aside={
                known.unitPrice !== null && (
                  <Text variant="strong">{formats.money(known.unitPrice, known.currency)}</Text>
                )
              }
              onPress={() => addKnown(known)}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
