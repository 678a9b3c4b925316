import type { ReactElement, ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { FormState } from '@/hooks/useForm';

import { SubmitButton } from './SubmitButton';

interface FormSheetProps {
  title: string;
  form: FormState;
  submitTitle?: string;
  children: ReactNode;
  /** Secondary actions below Save, such as Delete. */
  footer?: ReactNode;
}

export function FormSheet({
  title,
  form,
  submitTitle,
  children,
  footer,
}: FormSheetProps): ReactElement {
  return (
    <Sheet title={title} hasUnsavedChanges={form.isDirty}>
      {children}
      <SubmitButton form={form} title={submitTitle} />
      {footer}
    </Sheet>
  );
}
