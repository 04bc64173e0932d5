import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../ui/form-fields';
import type { Access } from './address';

interface AccessFieldsProps<Values extends Access, Output> {
  control: Control<Values, unknown, Output>;
  autoFocus?: boolean;
}

export function AccessFields<Values extends Access, Output>({
  control,
  autoFocus,
}: AccessFieldsProps<Values, Output>): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'addresses' });
  return (
    <>
      <FormTextField
        control={control}
        name={'flat' as FieldPath<Values>}
        label={t('flat')}
        autoComplete="address-line2"
        autoFocus={autoFocus}
      />
      <FormTextField
        control={control}
        name={'accessNotes' as FieldPath<Values>}
        label={t('accessNotes')}
        hint={t('accessNotesHint')}
        multiline
        lines={2}
      />
    </>
  );
}
