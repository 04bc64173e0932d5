import { MAX_LINES } from '@tradesman/contract/api/priced-lines';
import { taxName } from '@tradesman/contract/text/priced-lines';
import Minus from 'lucide-react-native/icons/minus';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChangeRow } from '../../../editing/change-row';
import { useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { FormTextField } from '../../../ui/form-fields';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { AddLineSheet } from './add-line-sheet';
import { EditableLine } from './editable-line';
import { LinesCard } from './lines-card';
import { PricingSheet } from './pricing-sheet';
import { BLANK_LINE, type TypedLine, type TypedLines } from './typed-lines';
import { usePricedLines } from './use-priced-lines';

// The fields of more would be slow to draw, and a long way to scroll.
const MOST_OPEN_LINES = 10;

/** For a form that holds `TypedLines`. `onePriceName` describes a lone price once other lines join it. */
export function LinesEditor({ onePriceName }: { onePriceName: string }): ReactNode {
  const { t } = useTranslation('lines');
  const { language } = useFormats();
  const { control, getValues, setValue, subscribe, trigger } = useFormContext<TypedLines>();
  const { errors } = useFormState({ control });
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'lines' });
  const [isItemised, currency, chargesTax] = useWatch({
    control,
    name: ['isItemised', 'currency', 'chargesTax'],
  });
  const [sheet, setSheet] = useState<'line' | 'pricing'>();
  const close = (): void => setSheet(undefined);
  const tax = taxName(currency, language);

  // A fault can be mended in another field, as when a discount is too large for the other lines.
  const hasFaults = Object.keys(errors).length > 0;
  useEffect(() => {
    if (!hasFaults) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && void trigger(),
    });
  }, [hasFaults, subscribe, trigger]);

  function add(line: TypedLine): void {
    close();
    if (isItemised) return append(line, { shouldFocus: false });
    const [lone] = getValues('lines');
    replace(
      lone?.unitPrice.trim() ? [{ ...lone, description: lone.description || onePriceName }, line] : [line],
    );
    setValue('isItemised', true);
  }

  const hasRoom = fields.length < MAX_LINES;
  return (
    <Section
      title={t('title')}
      action={
        !chargesTax && (
          <Button small variant="quiet" label={t('tax.title')} onPress={() => setSheet('pricing')} />
        )
      }
    >
      {isItemised ? (
        fields.map(({ id, isDiscount }, index) => (
          <EditableLine
            key={id}
            index={index}
            isDiscount={isDiscount}
            // A new line comes last.
            startsFolded={fields.length > MOST_OPEN_LINES && index < fields.length - 1}
            hasFault={!!errors.lines?.[index]}
            onRemove={fields.length > 1 ? remove : undefined}
          />
        ))
      ) : (
        <FormTextField
          control={control}
          name="lines.0.unitPrice"
          label={t('onePrice', { currency })}
          inputMode="decimal"
        />
      )}
      <Row wrap>
        <Chip square icon={Plus} label={t('add')} disabled={!hasRoom} onPress={() => setSheet('line')} />
        {isItemised && (
          <Chip
            square
            icon={Minus}
            label={t('addDiscount')}
            disabled={!hasRoom}
            onPress={() => add({ ...BLANK_LINE, description: t('discount'), isDiscount: true })}
          />
        )}
      </Row>
      {chargesTax && <TaxRow tax={tax} onPress={() => setSheet('pricing')} />}
      <Banner
        tone="danger"
        announce={false}
        message={(errors.taxRate ?? errors.currency ?? errors.lines?.root ?? errors.lines)?.message}
      />
      {(isItemised || chargesTax) && <LiveTotals />}
      {sheet === 'line' && <AddLineSheet onAdd={add} onClose={close} />}
      {sheet === 'pricing' && <PricingSheet onClose={close} />}
    </Section>
  );
}

function TaxRow({ tax, onPress }: { tax: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation('lines');
  const { control } = useFormContext<TypedLines>();
  const [rate, includesTax] = useWatch({ control, name: ['taxRate', 'pricesIncludeTax'] });
  const ratesDiffer = useWatch({
    control,
    compute: ({ lines, taxRate }: TypedLines) => lines.some((line) => ![taxRate, ''].includes(line.taxRate)),
  });
  const how = includesTax ? 'included' : 'onTop';
  const title = ratesDiffer
    ? t(`tax.byLine.${how}`, { tax })
    : t(`tax.${how}`, { tax, rate: rate.replace('%', '').trim() || '…' });
  return (
    <Card divided>
      <ChangeRow icon={Percent} label={t('tax.rate')} title={title} onPress={onPress} />
    </Card>
  );
}

function LiveTotals(): ReactNode {
  return <LinesCard priced={usePricedLines()} totalsOnly />;
}
