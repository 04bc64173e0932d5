import { zodResolver } from '@hookform/resolvers/zod';
import { faultsIn } from '@tradesman/contract/text/field-faults';
import { useEffect } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { useFormats } from '../text/formats';
import { ApiFailure } from './client';

export interface SchemaForm<Typed extends FieldValues, Checked> extends UseFormReturn<
  Typed,
  unknown,
  Checked
> {
  /** Checks the form and sends it. The server's refusal lands beside the fields it names, or in `errors.root`. */
  submitTo: (send: (values: Checked) => Promise<unknown>) => () => void;
}

/** A form that is checked by the same schema as the server uses, and words its faults alike. */
export function useSchemaForm<Typed extends FieldValues, Checked extends FieldValues>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
): SchemaForm<Typed, Checked> {
  const { language } = useFormats();
  const form = useForm<Typed, unknown, Checked>({
    resolver: zodResolver(schema, { error: faultsIn(language) }),
    defaultValues: defaultValues as DefaultValues<Typed>,
  });

  // A refusal was of what had been sent, so it goes as soon as the user changes that.
  const { subscribe, clearErrors } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, errors }) => type === 'change' && errors?.root && clearErrors('root'),
      }),
    [subscribe, clearErrors],
  );

  function showRefusal({ fields, message }: ApiFailure): void {
    const names = Object.keys(fields);
    // The server names a list as well as the item at fault, and the message belongs beside the item.
    const faults = Object.entries(fields).filter(
      ([field]) => !names.some((name) => name.startsWith(`${field}.`)),
    );
    const onForm = faults.filter(([field]) => get(form.getValues(), field) !== undefined);
    for (const [field, fault] of onForm)
      form.setError(field as Path<Typed>, { message: fault }, { shouldFocus: true });
    if (onForm.length === 0) form.setError('root', { message: faults[0]?.[1] ?? message });
  }

  return {
    ...form,
    submitTo: (send) => () =>
      void form.handleSubmit((values) =>
        send(values).catch((error: unknown) => {
          if (!(error instanceof ApiFailure)) throw error;
          showRefusal(error);
        }),
      )(),
  };
}
