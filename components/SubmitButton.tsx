import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Tone } from '@/constants/theme';
import type { FormState } from '@/hooks/useForm';

interface SubmitButtonProps {
  form: FormState;
  title?: string;
  tone?: Tone;
}

/** A form's Save button, below the reason why the last save failed. */
export function SubmitButton({ form, title = 'Save', tone }: SubmitButtonProps): ReactElement {
  return (
    <>
      {form.submitError && <Notice tone="danger" message={form.submitError} />}
      <Button title={title} tone={tone} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
