import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { FormSheet } from '@/components/FormSheet';
import { Button } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/Field';
import { useCloseOverlay } from '@/components/ui/overlays';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toasts';
import { useAction, useRunAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { useLabels } from '@/hooks/useLabels';
import { useRecord } from '@/hooks/useRecord';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useRegionalDistanceUnit } from '@/hooks/useRegionalDistanceUnit';
import { getFieldErrors, pickEditedFields } from '@/models/formErrors';
import type { DistanceUnit } from '@/models/numberFormat';
import type { Vehicle } from '@/models/records';
import { trimToNull } from '@/models/text';
import { VehicleFieldsSchema } from '@/services/api/generated/schemas.gen';

interface VehicleValues {
  name: string;
  plate: string;
  odometerUnit: DistanceUnit;
}

const UNIT_OPTIONS = [
  { value: 'km', title: 'Kilometres' },
  { value: 'mi', title: 'Miles' },
] as const;

function toVehicleFields(values: VehicleValues): Pick<Vehicle, keyof VehicleValues> {
  return { ...values, name: values.name.trim(), plate: trimToNull(values.plate) };
}

/** Adds a vehicle, or edits the one with `vehicleId`. */
export function VehicleSheet({ vehicleId }: { vehicleId?: string }): ReactElement {
  const vehicle = useRecord('vehicle', vehicleId);
  const labels = useLabels();
  const writer = useRecordWriter();
  const closeOverlay = useCloseOverlay();
  const runAction = useRunAction();
  const plateRef = useRef<TextInput>(null);
  const regionalUnit = useRegionalDistanceUnit();

  const form = useForm<VehicleValues>({
    initialValues: {
      name: vehicle?.name ?? '',
      plate: vehicle?.plate ?? '',
      odometerUnit: vehicle?.odometerUnit ?? regionalUnit,
    },
    validate: (values) => getFieldErrors(VehicleFieldsSchema, toVehicleFields(values)),
    async onSubmit(values, initialValues) {
      const fields = toVehicleFields(values);
      if (vehicle) {
        const editedFields = pickEditedFields(fields, toVehicleFields(initialValues));
        await writer.updateRecord('vehicle', vehicle.id, editedFields);
      } else {
        await writer.createRecord('vehicle', fields);
      }
      closeOverlay();
    },
  });

  const toggleArchived = useAction(async ({ id, name, archived }: Vehicle) => {
    await writer.updateRecord('vehicle', id, { archived: !archived });
    closeOverlay();
    const undoChange = () => runAction(() => writer.updateRecord('vehicle', id, { archived }));
    showToast({
      message: `${name} ${archived ? 'restored' : 'archived'}`,
      action: { title: 'Undo', onPress: undoChange },
    });
  });

  const archiveButton = vehicle && (
    <Button
      title={vehicle.archived ? 'Restore' : 'Archive'}
      icon={vehicle.archived ? 'arrow-undo-outline' : 'archive-outline'}
      variant="plain"
      isDisabled={form.isDirty}
      onPress={() => toggleArchived.run(vehicle)}
    />
  );

  return (
    <FormSheet
      title={`${vehicle ? 'Edit' : 'Add'} ${labels.vehicle.lower}`}
      form={form}
      footer={archiveButton}
    >
      <TextField
        label="Name"
        placeholder="Transit van"
        returnKeyType="next"
        onSubmitEditing={() => plateRef.current?.focus()}
        {...form.bindField('name')}
      />
      <FieldRow>
        <TextField
          ref={plateRef}
          label="Plate"
          kind="code"
          placeholder="Optional"
          {...form.bindField('plate')}
        />
        <SelectField
          label="Odometer in"
          options={UNIT_OPTIONS}
          {...form.bindField('odometerUnit')}
        />
      </FieldRow>
    </FormSheet>
  );
}
