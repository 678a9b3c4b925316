import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { FormSheet } from '@/components/FormSheet';
import { Button } from '@/components/ui/Button';
import { useCloseOverlay } from '@/components/ui/overlays';
import { TextField } from '@/components/ui/TextField';
import { DEFAULT_LABELS } from '@/constants/defaultLabels';
import { useForm } from '@/hooks/useForm';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { pickEditedFields } from '@/models/formErrors';
import { changeSingular, toLabelFields, validateLabel } from '@/models/labelForm';
import type { Label } from '@/models/records';

export function LabelSheet({ label }: { label: Label }): ReactElement {
  const writer = useRecordWriter();
  const closeOverlay = useCloseOverlay();
  const pluralRef = useRef<TextInput>(null);
  const initialValues = { text: label.text, pluralText: label.pluralText };
  const [defaultText, defaultPluralText] = DEFAULT_LABELS[label.key];

  const form = useForm({
    initialValues,
    validate: validateLabel,
    async onSubmit(values) {
      const fields = pickEditedFields(toLabelFields(values), initialValues);
      await writer.updateRecord('label', label.id, fields);
      closeOverlay();
    },
  });
  const isDefault =
    form.values.text === defaultText && form.values.pluralText === defaultPluralText;

  return (
    <FormSheet
      title={`Your word for “${defaultText}”`}
      form={form}
      footer={
        <Button
          title={`Reset to “${defaultText}”`}
          variant="plain"
          isDisabled={isDefault}
          onPress={() => form.setValues({ text: defaultText, pluralText: defaultPluralText })}
        />
      }
    >
      <TextField
        label="Singular"
        returnKeyType="next"
        onSubmitEditing={() => pluralRef.current?.focus()}
        {...form.bindField('text')}
        onChange={(text) => form.setValues(changeSingular(form.values, initialValues, text))}
      />
      <TextField
        ref={pluralRef}
        label="Plural"
        onSubmitEditing={form.submit}
        {...form.bindField('pluralText')}
      />
    </FormSheet>
  );
}
