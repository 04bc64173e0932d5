import type { Role } from '@tradesman/contract/rules/roles';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../ui/form-fields';
import type { TextFieldProps } from '../../../ui/text-field';

// Each has its label, keyboard and autofill, and finds its form through the `FormScreen` around it.

interface Next {
  /** What the Enter key does: move to the field of this name, or call this. */
  next: string | (() => void);
}

function LinkedField({ next, ...input }: Next & Omit<TextFieldProps, 'value'> & { name: string }): ReactNode {
  const { control, setFocus } = useFormContext();
  const onEnter: Partial<TextFieldProps> =
    typeof next === 'string'
      ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(next) }
      : { onSubmitEditing: next };
  return <FormTextField control={control} {...input} {...onEnter} />;
}

export function NameField({ role, next }: Next & { role: Role }): ReactNode {
  const { t } = useTranslation('account');
  return (
    <LinkedField
      name="displayName"
      label={t('fields.name')}
      hint={t(`fields.nameHint.${role}`)}
      autoComplete="name"
      autoCapitalize="words"
      next={next}
    />
  );
}

export function EmailField(props: Next & { autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation('account');
  return (
    <LinkedField
      name="email"
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      // On iOS this pairs the address with the saved password.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ name, next }: Next & { name: 'password' | 'currentPassword' }): ReactNode {
  const { t } = useTranslation('account');
  return (
    <LinkedField secure name={name} label={t(`fields.${name}`)} autoComplete="current-password" next={next} />
  );
}

export function NewPasswordField({ label, next }: Next & { label?: string }): ReactNode {
  const { t } = useTranslation('account');
  return (
    <LinkedField
      secure
      name="password"
      label={label ?? t('fields.newPassword')}
      hint={t('fields.newPasswordHint')}
      autoComplete="new-password"
      next={next}
    />
  );
}
