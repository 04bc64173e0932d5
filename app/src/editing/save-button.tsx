import { ERROR_MESSAGES } from '@tradesman/contract/text/error-messages';
import type { ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../data/client';
import { useOnline } from '../data/connection';
import { useFormats } from '../text/formats';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';

export interface SavingState {
  errors: { root?: { message?: string } };
  isDirty: boolean;
  isSubmitting: boolean;
}

/** For a change that is put together from pickers, with no form to hold its refusal. */
export function savingStateOf({
  isPending,
  error,
}: {
  isPending: boolean;
  error: Error | null;
}): SavingState {
  const [fault] = failedWith(error, 'invalid') ? Object.values(error.fields) : [];
  const errors = error ? { root: { message: fault ?? error.message } } : {};
  return { errors, isDirty: false, isSubmitting: isPending };
}

/** Has the button say a form's first fault, for one that may have no field to scroll to, such as lines as a whole. */
export function withFirstFault(errors: SavingState['errors']): SavingState['errors'] {
  const faults = (Object.values(errors) as FieldError[]).map((fault) => fault.root ?? fault);
  const root = errors.root ?? faults.find(({ message }) => message);
  return root ? { root } : errors;
}

interface SaveButtonProps {
  formState: SavingState;
  label?: string;
  danger?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Says why a save failed, since the faulty field may be scrolled out of sight. */
export function SaveButton({
  formState: { errors, isSubmitting },
  label,
  danger,
  disabled,
  onPress,
}: SaveButtonProps): ReactNode {
  const { t } = useTranslation('ui');
  const { language } = useFormats();
  const online = useOnline();
  const faulty = Object.keys(errors).length > 0;
  return (
    <>
      <Banner tone="danger" message={faulty && (errors.root?.message ?? ERROR_MESSAGES.invalid[language])} />
      <Button
        label={label ?? t('save')}
        busy={isSubmitting}
        variant={danger ? 'danger' : 'primary'}
        disabled={disabled || !online}
        onPress={onPress}
      />
    </>
  );
}
