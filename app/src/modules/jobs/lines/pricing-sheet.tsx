import { taxName } from '@tradesman/contract/text/priced-lines';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormCurrencyField } from '../../../editing/currency-field';
import { useFormats } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { FormSwitchRow, FormTextField } from '../../../ui/form-fields';
import { Sheet } from '../../../ui/sheet';
import type { TypedLines } from './typed-lines';

/** The tax and the currency of the form around it. */
export function PricingSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('lines');
  const { language } = useFormats();
  const { control, trigger } = useFormContext<TypedLines>();
  const [chargesTax, currency, rate] = useWatch({ control, name: ['chargesTax', 'currency', 'taxRate'] });
  const tax = taxName(currency, language);
  const finish = (): Promise<unknown> => trigger('taxRate').then((isValid) => isValid && onClose());
  return (
    <Sheet title={t('tax.title')} onClose={onClose} footer={<Button label={t('done')} onPress={finish} />}>
      <Card divided>
        <FormSwitchRow
          control={control}
          name="chargesTax"
          label={t('tax.charges', { tax })}
          hint={t('tax.remembered')}
        />
        {chargesTax && (
          <FormSwitchRow control={control} name="pricesIncludeTax" label={t('tax.includes', { tax })} />
        )}
      </Card>
      {chargesTax && (
        <FormTextField
          control={control}
          name="taxRate"
          label={t('tax.rate')}
          inputMode="decimal"
          autoFocus={rate === ''}
          onSubmitEditing={finish}
        />
      )}
      <FormCurrencyField control={control} name="currency" />
    </Sheet>
  );
}
