import { amountOf } from '@tradesman/contract/rules/totals';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Columns } from '../../../ui/columns';
import { FormTextField } from '../../../ui/form-fields';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import type { TypedLines } from './typed-lines';
import { useTypedLine } from './use-priced-lines';

export interface LineFieldsProps {
  index: number;
  isDiscount: boolean;
  /** One with no price takes it anyway. */
  takesFocus: boolean;
  onRemove?: (index: number) => void;
}

export function LineFields({ index, isDiscount, takesFocus, onRemove }: LineFieldsProps): ReactNode {
  const { t } = useTranslation('lines');
  const formats = useFormats();
  const { control, getValues, setFocus } = useFormContext<TypedLines>();
  const [chargesTax, formRate] = useWatch({ control, name: ['chargesTax', 'taxRate'] });
  const { currency, lines } = useTypedLine(index).priced;
  useEffect(() => {
    if (takesFocus || !getValues(`lines.${index}.unitPrice`)) setFocus(`lines.${index}.unitPrice`);
  }, [getValues, setFocus, index, takesFocus]);

  const [read] = lines;
  const number = { control, inputMode: 'decimal', selectTextOnFocus: true } as const;
  return (
    <Card gap={2} label={t('line', { number: index + 1 })}>
      <Row align="start" gap={1}>
        <FormTextField
          grow
          hideLabel
          control={control}
          name={`lines.${index}.description`}
          label={t('description')}
          placeholder={t('description')}
        />
        {onRemove && (
          <IconButton icon={X} label={t('remove', { number: index + 1 })} onPress={() => onRemove(index)} />
        )}
      </Row>
      <Columns align="start">
        <FormTextField grow {...number} name={`lines.${index}.quantity`} label={t('quantity')} />
        <Stack style={styles.price}>
          <FormTextField
            {...number}
            name={`lines.${index}.unitPrice`}
            label={t(isDiscount ? 'amountOff' : 'unitPrice')}
          />
        </Stack>
        {chargesTax && (
          <FormTextField
            grow
            {...number}
            name={`lines.${index}.taxRate`}
            label={t('tax.short')}
            placeholder={formRate}
          />
        )}
      </Columns>
      <Text variant="strong" align="right">
        {formats.exactMoney(read ? amountOf(read, currency) : 0, currency)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ price: { flex: 1.6 } });
