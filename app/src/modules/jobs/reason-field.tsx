import { MAX_REASON_LENGTH } from '@tradesman/contract/api/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../ui/text-field';

/** Why a booking or a job is declined or cancelled, for the other party to read. */
export function ReasonField({
  isNeeded,
  ...field
}: Omit<TextFieldProps, 'label'> & { isNeeded?: boolean }): ReactNode {
  const { t } = useTranslation('actions');
  return (
    <TextField
      label={t(isNeeded ? 'reason' : 'optionalReason')}
      maxLength={MAX_REASON_LENGTH}
      multiline
      lines={2}
      {...field}
    />
  );
}
