import { clientsApi } from '@tradesman/contract/api/clients';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { FormTextField } from '../../../ui/form-fields';
import type { TextFieldProps } from '../../../ui/text-field';

export const clientForm = clientsApi.add.body.omit({ trusted: true });

const FIELDS = {
  name: { autoCapitalize: 'words' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  addressLine: { autoCapitalize: 'words' },
  note: { multiline: true },
} satisfies Record<string, Partial<TextFieldProps>>;

export type ClientFieldName = keyof typeof FIELDS;

interface ClientFieldProps extends Pick<TextFieldProps, 'autoFocus' | 'onSubmitEditing'> {
  control: Control<z.input<typeof clientForm>, unknown, z.output<typeof clientForm>>;
  name: ClientFieldName;
}

export function ClientField(props: ClientFieldProps): ReactNode {
  const { t } = useTranslation('clients');
  // Autofill would offer the tradesperson's own details.
  return (
    <FormTextField label={t(`fields.${props.name}`)} autoComplete="off" {...FIELDS[props.name]} {...props} />
  );
}
