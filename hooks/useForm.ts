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

  const formik = useFormik<Values>({
    initialValues,
    validateOnChange: hasTriedSubmit,
    validate(values) {
      const entries = Object.entries(options.validate?.(values) ?? {});
      return Object.fromEntries(entries.filter(([, message]) => message)) as FormikErrors<Values>;
    },
    async onSubmit(values) {
      if (submittedValues.current === values) return;
      submittedValues.current = values;
      setSubmitError(undefined);
      try {
        if ((await options.onSubmit(values, initialValues)) === false) {
          submittedValues.current = null;
        }
      } catch (error) {
        submittedValues.current = null;
        setSubmitError(describeError(error));
      }
    },
  });

  const errors = formik.errors as FormErrors<Values>;
  return {
    values: formik.values,
    errors,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    submitError,
    hasVisibleErrors: Object.keys(errors).length > 0,
    hasUnsavedChanges: () => formik.dirty && submittedValues.current !== formik.values,
    bindField: (name) => ({
      value: formik.values[name],
      error: errors[name],
      onChange: (value) => void formik.setFieldValue(String(name), value),
    }),
    setValues: (changes) => void formik.setValues((values) => ({ ...values, ...changes })),
    reset(values = initialValues) {
      submittedValues.current = null;
      setInitialValues(values);
      setHasTriedSubmit(false);
      formik.resetForm({ values });
    },
    async submit() {
      setHasTriedSubmit(true);
      await formik.submitForm();
    },
  };
}
