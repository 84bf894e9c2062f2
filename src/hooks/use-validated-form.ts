import { revalidateLogic, useForm, useStore, type AnyFormApi } from '@tanstack/react-form';
import { useState } from 'react';
import type { z } from 'zod';

import { ApiError, getErrorMessage } from '@/lib/api/errors';

export type FieldProps<Value> = { value: Value; onChange: (value: Value) => void; error?: string };

export type FormStatus = {
  submit: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** A failed submission that no field displays. */
  formError: Error | null;
};

export type ValidatedForm<Values> = FormStatus & {
  values: Values;
  getFieldProps: <Name extends keyof Values & string>(name: Name) => FieldProps<Values[Name]>;
};

type FormOptions<Values, Output> = {
  /** Named like the API's fields, so that a server error appears under its input. */
  defaultValues: Values;
  schema: z.ZodType<Output, Values>;
  onSubmit: (output: Output) => Promise<unknown>;
};

type IssuesByField = Record<string, { message: string }[] | undefined>;

/** Validates on submission, and from then on at every change. A failure keeps the input. */
export function useValidatedForm<Values extends object, Output>({
  defaultValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>): ValidatedForm<Values> {
  const [submitError, setSubmitError] = useState<Error | null>(null);
  const form: AnyFormApi = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value }) => {
      setSubmitError(null);
      await onSubmit(schema.parse(value)).catch(setSubmitError);
    },
  });
  const values: Values = useStore(form.store, (state) => state.values);
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const issuesByField: IssuesByField | undefined = useStore(form.store, (state) => state.errorMap.onDynamic);

  const rejectedField = submitError instanceof ApiError ? submitError.field?.split('.')[0] : undefined;
  const getFieldError = (name: string) => {
    const issue = issuesByField?.[name]?.[0];
    if (issue) return getErrorMessage(new ApiError({ code: issue.message, field: name }));
    return rejectedField === name ? getErrorMessage(submitError) : undefined;
  };

  return {
    values,
    isSubmitting,
    hasUnsavedChanges: JSON.stringify(values) !== JSON.stringify(defaultValues),
    formError: rejectedField && rejectedField in values ? null : submitError,
    submit: () => {
      if (!isSubmitting) void form.handleSubmit();
    },
    getFieldProps: (name) => ({
      value: values[name],
      error: getFieldError(name),
      onChange: (value) => {
        setSubmitError(null);
        form.setFieldValue(name, value);
        void form.validate('change');
      },
    }),
  };
}
