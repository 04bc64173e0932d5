import type { ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { LeaveGuard } from '../ui/leave-guard';
import { Screen } from '../ui/screen';

interface FormScreenProps<Typed extends FieldValues, Checked> {
  title: string;
  form: UseFormReturn<Typed, unknown, Checked>;
  submitLabel?: string;
  onSubmit: () => void;
  back?: true | (() => void);
  otherAction?: { label: string; onPress: () => unknown; busy?: boolean };
  asksBeforeLeaving?: boolean;
  children: ReactNode;
}

/** A screen that is one form. A refusal that names no field shows above the button. */
export function FormScreen<Typed extends FieldValues, Checked>(
  props: FormScreenProps<Typed, Checked>,
): ReactNode {
  const { title, form, submitLabel, onSubmit, back = true, otherAction, asksBeforeLeaving, children } = props;
  const { t } = useTranslation('ui');
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  return (
    <Screen
      title={title}
      back={back}
      footer={
        <>
          <Banner tone="danger" message={errors.root?.message} />
          <Button label={submitLabel ?? t('save')} busy={isSubmitting} onPress={onSubmit} />
          {otherAction && <Button variant="quiet" {...otherAction} />}
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      {asksBeforeLeaving && <LeaveGuard when={isDirty && !isSubmitting && !isSubmitSuccessful} />}
    </Screen>
  );
}
