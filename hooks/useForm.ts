import { type FormikErrors, useFormik } from 'formik';
import { useRef, useState } from 'react';

import { useDescribeError } from './useDescribeError';

export type FormErrors<Values> = Partial<Record<keyof Values, string | undefined>>;

interface FormOptions<Values> {
  /** Read once: a change that syncs in meanwhile does not replace what is typed. */
  initialValues: Values;
  validate?: (values: Values) => FormErrors<Values>;
  /** Resolving to `false` means that nothing was saved, for example after a cancelled dialog. */
  onSubmit: (values: Values, initialValues: Values) => Promise<void | false>;
}

interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

export interface FormState {
  isDirty: boolean;
  isSubmitting: boolean;
  /** Why the last save failed, in the user's words. */
  submitError: string | undefined;
  hasVisibleErrors: boolean;
  submit: () => Promise<void>;
  /** Unlike `isDirty`, this is already false inside `onSubmit`. */
  hasUnsavedChanges: () => boolean;
}

export interface Form<Values> extends FormState {
  values: Values;
  errors: FormErrors<Values>;
  bindField: <Name extends keyof Values>(name: Name) => FieldBinding<Values[Name]>;
  setValues: (changes: Partial<Values>) => void;
  reset: (values?: Values) => void;
}

/** Formik with the app's rules: errors show after the first Save, and a double tap saves once. */
export function useForm<Values extends object>(options: FormOptions<Values>): Form<Values> {
  const describeError = useDescribeError();
  const [initialValues, setInitialValues] = useState(options.initialValues);
  const [submitError, setSubmitError] = useState<string>();
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const submittedValues = useRef<Values>(null);

  // Destructured, so that a change in the rest of Formik's state re-renders no field.
  const {
    values,
    errors: formikErrors,
    dirty: isDirty,
    isSubmitting,
    setFieldValue,
    setValues,
    resetForm,
    submitForm,
  } = useFormik<Values>({
    initialValues,
    validateOnChange: hasTriedSubmit,
    validate(typedValues) {
      const entries = Object.entries(options.validate?.(typedValues) ?? {});
      return Object.fromEntries(entries.filter(([, message]) => message)) as FormikErrors<Values>;
    },
    async onSubmit(typedValues) {
      if (submittedValues.current === typedValues) return;
      submittedValues.current = typedValues;
      setSubmitError(undefined);
      try {
        if ((await options.onSubmit(typedValues, initialValues)) === false) {
          submittedValues.current = null;
        }
      } catch (error) {
        submittedValues.current = null;
        setSubmitError(describeError(error));
      }
    },
  });

  const errors = formikErrors as FormErrors<Values>;
  return {
    values,
    errors,
    isDirty,
    isSubmitting,
    submitError,
    hasVisibleErrors: Object.keys(errors).length > 0,
    hasUnsavedChanges: () => isDirty && submittedValues.current !== values,
    bindField: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => void setFieldValue(String(name), value),
    }),
    setValues: (changes) => void setValues((current) => ({ ...current, ...changes })),
    reset(newValues) {
      submittedValues.current = null;
      setInitialValues(newValues ?? initialValues);
      setHasTriedSubmit(false);
      resetForm({ values: newValues ?? initialValues });
    },
    async submit() {
      setHasTriedSubmit(true);
      await submitForm();
    },
  };
}
