import type { ReactElement, ReactNode } from 'react';

import { FormSheet } from '@/components/FormSheet';
import { useCloseOverlay } from '@/components/ui/overlays';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';

interface TextSheetProps {
  title: string;
  label: string;
  initialText: string;
  placeholder?: string;
  hint?: string;
  isMultiline?: boolean;
  shouldFocus?: boolean;
  /** Returns the message to show below the field. `text` is trimmed. */
  validate: (text: string) => string | undefined;
  /** Not called when the text is unchanged. */
  onSave: (text: string) => Promise<unknown>;
  footer?: ReactNode;
}

/** A sheet that edits one text. */
export function TextSheet({
  title,
  label,
  initialText,
  placeholder,
  hint,
  isMultiline = false,
  shouldFocus = false,
  validate,
  onSave,
  footer,
}: TextSheetProps): ReactElement {
  const closeOverlay = useCloseOverlay();
  const form = useForm({
    initialValues: { text: initialText },
    validate: ({ text }) => ({ text: validate(text.trim()) }),
    async onSubmit({ text }, initialValues) {
      if (text !== initialValues.text) await onSave(text.trim());
      closeOverlay();
    },
  });
  return (
    <FormSheet title={title} form={form} footer={footer}>
      <TextField
        label={label}
        placeholder={placeholder}
        hint={hint}
        multiline={isMultiline}
        autoFocus={shouldFocus}
        onSubmitEditing={isMultiline ? undefined : form.submit}
        {...form.bindField('text')}
      />
    </FormSheet>
  );
}
