import { LANGUAGES, type Translated } from '@tradesman/contract/text/language';
import { addDays } from '@tradesman/contract/text/local-time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChangeRow } from '../../../editing/change-row';
import { dotted, useFormats } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { FormChoiceChips, FormTextField } from '../../../ui/form-fields';
import { Sheet } from '../../../ui/sheet';
import type { TypedInvoice } from './invoice-values';

const DAYS_OFFERED = [0, 7, 14, 30, 60];
const LANGUAGE_NAMES: Translated = { en: 'English', fr: 'Français' };

/** All that has a default, as one row that opens a sheet. Only a tradesperson's first invoice has a choice of number. */
export function InvoiceOptions({ today, isFirst }: { today: string; isFirst: boolean }): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'form.options' });
  const formats = useFormats();
  const { control, trigger } = useFormContext<TypedInvoice>();
  const [daysToPay, note, language, number] = useWatch({
    control,
    name: ['daysToPay', 'note', 'language', 'firstNumber'],
  });
  const [isOpen, setOpen] = useState(false);
  const finish = async (): Promise<void> => setOpen(!(await trigger(['firstNumber', 'note'])));
  return (
    <>
      <Card divided>
        <ChangeRow
          icon={CalendarClock}
          label={t('title')}
          title={t('dueOn', { date: formats.dateWithYear(addDays(today, daysToPay)) })}
          detail={dotted(
            isFirst && t('numbered', { number }),
            note.trim() ? t('withNote') : t('noNote'),
            t(`writtenIn.${language}`),
          )}
          onPress={() => setOpen(true)}
        />
      </Card>
      {isOpen && (
        <Sheet
          title={t('title')}
          onClose={() => setOpen(false)}
          footer={<Button label={t('done')} onPress={finish} />}
        >
          <FormChoiceChips
            control={control}
            name="daysToPay"
            label={t('timeToPay')}
            options={DAYS_OFFERED.map((days) => ({
              value: days,
              label: days ? t('days', { days }) : t('today'),
            }))}
          />
          <FormTextField control={control} name="note" label={t('note')} multiline lines={2} />
          <FormChoiceChips
            control={control}
            name="language"
            label={t('language')}
            options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          />
          {isFirst && (
            <FormTextField
              control={control}
              name="firstNumber"
              label={t('firstNumber')}
              hint={t('firstNumberHint')}
              inputMode="numeric"
              selectTextOnFocus
            />
          )}
        </Sheet>
      )}
    </>
  );
}
