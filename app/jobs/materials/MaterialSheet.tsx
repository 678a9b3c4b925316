import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DeleteEntryButton } from '@/app/jobs/DeleteEntryButton';
import { FormSheet } from '@/components/FormSheet';
import { FieldRow } from '@/components/ui/Field';
import { useCloseOverlay } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { TextInputHandle } from '@/components/ui/TextInput';
import { useForm } from '@/hooks/useForm';
import { useJobLoading } from '@/hooks/useJobLoading';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useWorkspace } from '@/hooks/useWorkspace';
import { pickEditedFields } from '@/models/formErrors';
import {
  createMaterialValues,
  formatPriceInput,
  toMaterialFields,
  validateMaterial,
} from '@/models/materialForm';
import { formatMoney } from '@/models/money';
import type { MaterialLine } from '@/models/records';
import { calculateLineTotal } from '@/models/totals';

import { MaterialSuggestions } from './MaterialSuggestions';

interface MaterialSheetProps {
  jobId: string;
  /** The line to edit. Without it the sheet adds one. */
  line?: MaterialLine;
}

export function MaterialSheet({ jobId, line }: MaterialSheetProps): ReactElement {
  const labels = useLabels();
  const locale = useLocale();
  const { currency } = useWorkspace();
  const writer = useRecordWriter();
  const closeOverlay = useCloseOverlay();
  // The writer edits only loaded records, and a report opens this sheet without the job.
  useJobLoading(jobId);
  const quantityRef = useRef<TextInputHandle>(null);
  const unitRef = useRef<TextInputHandle>(null);
  const unitPriceRef = useRef<TextInputHandle>(null);

  const form = useForm({
    initialValues: createMaterialValues(line, currency, locale),
    validate: (values) => validateMaterial(values, locale),
    async onSubmit(values, initialValues) {
      const fields = toMaterialFields(values, locale);
      if (!fields) return false;
      if (line) {
        const initialFields = toMaterialFields(initialValues, locale) ?? line;
        await writer.updateRecord('materialLine', line.id, pickEditedFields(fields, initialFields));
      } else {
        await writer.createRecord('materialLine', { jobId, ...fields });
      }
      closeOverlay();
    },
  });
  const typedLine = toMaterialFields(form.values, locale);
  const lineTotal = typedLine && calculateLineTotal(typedLine, currency);

  return (
    <FormSheet
      title={`${line ? 'Edit' : 'Add'} ${labels.material.lower}`}
      form={form}
      footer={
        line && <DeleteEntryButton entity="materialLine" id={line.id} label={labels.material} />
      }
    >
      <TextField
        label="Name"
        placeholder="What did you use?"
        returnKeyType="next"
        onSubmitEditing={() => quantityRef.current?.focus()}
        {...form.bindField('name')}
      />
      {!line && (
        <MaterialSuggestions
          query={form.values.name}
          onPick={({ name, unit, unitPrice }) =>
            form.setValues({ name, unit, unitPrice: formatPriceInput(unitPrice, currency, locale) })
          }
        />
      )}
      <FieldRow>
        <TextField
          ref={quantityRef}
          label="Quantity"
          kind="decimal"
          returnKeyType="next"
          onSubmitEditing={() => unitRef.current?.focus()}
          {...form.bindField('quantity')}
        />
        <TextField
          ref={unitRef}
          label="Unit"
          placeholder="each, m, box"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => unitPriceRef.current?.focus()}
          {...form.bindField('unit')}
        />
      </FieldRow>
      <TextField
        ref={unitPriceRef}
        label={`Unit price (${currency})`}
        kind="decimal"
        onSubmitEditing={form.submit}
        {...form.bindField('unitPrice')}
      />
      <View style={styles.totalRow}>
        <Text color="secondary">Line total</Text>
        <Text variant="heading">{lineTotal ? formatMoney(lineTotal, currency, locale) : '–'}</Text>
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  totalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 2,
  },
});
