import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DeleteEntryButton } from '@/app/jobs/DeleteEntryButton';
import { EmployeeField } from '@/app/jobs/EmployeeField';
import { DateField, TimeField } from '@/components/DateTimeFields';
import { FormSheet } from '@/components/FormSheet';
import { Badge } from '@/components/ui/Badge';
import { FieldRow, NAME_FIELD_WIDTH } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { TextInputHandle } from '@/components/ui/TextInput';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { formatDistance, formatDurationWithUnits } from '@/models/numberFormat';
import type { Trip, Vehicle } from '@/models/records';
import type { TripFields } from '@/models/tripForm';
import { calculateDistance, calculateMinutes } from '@/models/totals';

import { useTripForm } from './useTripForm';

/** In points. A label that wrapped would push its field below the one beside it. */
const LABEL_CHARACTER_WIDTH = 7.5;

interface TripFormSheetProps {
  jobId: string;
  trip?: Trip;
  vehicles: readonly Vehicle[];
  initialVehicleId: string;
}

export function TripFormSheet({
  jobId,
  trip,
  vehicles,
  initialVehicleId,
}: TripFormSheetProps): ReactElement {
  const labels = useLabels();
  const endOdometerRef = useRef<TextInputHandle>(null);
  const { form, unit, fields, changeVehicle, changeStartDate, changeEndOdometer } = useTripForm({
    jobId,
    trip,
    initialVehicleId,
  });
  const staysOpen = form.values.endOdometer === '' && form.values.endTime === '';
  const labelLength = Math.max(labels.vehicle.singular.length, labels.employee.singular.length);
  const verb = trip ? (trip.endAt === null ? 'Finish' : 'Edit') : 'Log';

  return (
    <FormSheet
      title={`${verb} ${labels.trip.lower}`}
      form={form}
      submitTitle={staysOpen && !trip ? `Start ${labels.trip.lower}` : 'Save'}
      footer={trip && <DeleteEntryButton entity="trip" id={trip.id} label={labels.trip} />}
    >
      <FieldRow minFieldWidth={Math.max(NAME_FIELD_WIDTH, labelLength * LABEL_CHARACTER_WIDTH)}>
        <SelectField
          label={labels.vehicle.singular}
          options={vehicles.map((vehicle) => ({ value: vehicle.id, title: vehicle.name }))}
          value={form.values.vehicleId}
          onChange={changeVehicle}
        />
        <EmployeeField savedMemberId={trip?.memberId} {...form.bindField('memberId')} />
      </FieldRow>
      <FieldRow>
        <TextField
          label={`Start odometer (${unit})`}
          kind="decimal"
          returnKeyType="next"
          onSubmitEditing={() => endOdometerRef.current?.focus()}
          {...form.bindField('startOdometer')}
        />
        <TextField
          ref={endOdometerRef}
          label={`End odometer (${unit})`}
          kind="decimal"
          placeholder="On arrival"
          {...form.bindField('endOdometer')}
          onChange={changeEndOdometer}
        />
      </FieldRow>
      <FieldRow>
        <DateField
          label="Left on"
          isCompact
          {...form.bindField('startDate')}
          onChange={changeStartDate}
        />
        <TimeField label="Left at" {...form.bindField('startTime')} />
      </FieldRow>
      <FieldRow>
        <DateField label="Arrived on" isCompact {...form.bindField('endDate')} />
        <TimeField
          label="Arrived at"
          placeholder="Not yet"
          isClearable
          {...form.bindField('endTime')}
        />
      </FieldRow>
      {staysOpen ? (
        <Text variant="detail" color="secondary">
          {trip
            ? 'Enter the end reading to finish.'
            : 'Not there yet? Start now and finish on arrival.'}
        </Text>
      ) : (
        fields && <TripSummary fields={fields} />
      )}
    </FormSheet>
  );
}

function TripSummary({ fields }: { fields: TripFields }): ReactElement {
  const locale = useLocale();
  const distance = calculateDistance(fields);
  const minutes = calculateMinutes({ start: fields.startAt, end: fields.endAt });
  return (
    <View style={styles.summary}>
      {distance !== null && Number(distance) >= 0 && (
        <Badge text={formatDistance(distance, fields.unit, locale)} />
      )}
      {minutes > 0 && <Badge text={formatDurationWithUnits(minutes)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, minHeight: 20 },
});
