import { useState } from 'react';

import { useCloseOverlay } from '@/components/ui/overlays';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useFindLastOdometer } from '@/hooks/useFindLastOdometer';
import { type Form, useForm } from '@/hooks/useForm';
import { useLocale } from '@/hooks/useLocale';
import { useRecordMap } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { CalendarDate } from '@/models/dates';
import { pickEditedFields } from '@/models/formErrors';
import type { DistanceUnit } from '@/models/numberFormat';
import { formatDecimalInput } from '@/models/numberParser';
import type { Trip } from '@/models/records';
import {
  createTripValues,
  proposeArrival,
  toTripFields,
  toTripValues,
  type TripFields,
  type TripValues,
  validateTrip,
} from '@/models/tripForm';

interface TripFormOptions {
  jobId: string;
  trip?: Trip;
  initialVehicleId: string;
}

interface TripForm {
  form: Form<TripValues>;
  unit: DistanceUnit;
  /** What Save would store. */
  fields: TripFields | null;
  changeVehicle: (vehicleId: string) => void;
  changeStartDate: (date: CalendarDate) => void;
  changeEndOdometer: (text: string) => void;
}

export function useTripForm({ jobId, trip, initialVehicleId }: TripFormOptions): TripForm {
  const currentMember = useCurrentMember();
  const locale = useLocale();
  const vehiclesById = useRecordMap('vehicle');
  const findLastOdometer = useFindLastOdometer();
  const writer = useRecordWriter();
  const closeOverlay = useCloseOverlay();

  /** A saved trip keeps its unit, even after its vehicle changed to the other one. */
  function getUnit(vehicleId: string): DistanceUnit {
    if (vehicleId === trip?.vehicleId) return trip.unit;
    return vehiclesById.get(vehicleId)?.odometerUnit ?? 'km';
  }

  function formatLastReading(vehicleId: string): string {
    const reading = findLastOdometer(vehicleId);
    return reading?.unit === getUnit(vehicleId) ? formatDecimalInput(reading.odometer, locale) : '';
  }

  function toFields(values: TripValues): TripFields | null {
    return toTripFields(values, { unit: getUnit(values.vehicleId), savedTrip: trip, locale });
  }

  const [initialValues] = useState(() => {
    if (trip) return toTripValues(trip, locale);
    const startOdometer = formatLastReading(initialVehicleId);
    const defaults = { vehicleId: initialVehicleId, memberId: currentMember.id, startOdometer };
    return createTripValues(defaults, new Date());
  });

  const form = useForm({
    initialValues,
    validate: (values) => validateTrip(values, trip, locale),
    async onSubmit(values) {
      const fields = toFields(values);
      if (!fields) return false;
      if (trip) {
        const editedFields = pickEditedFields(fields, toFields(initialValues) ?? trip);
        await writer.updateRecord('trip', trip.id, editedFields);
      } else {
        await writer.createRecord('trip', { jobId, ...fields });
      }
      closeOverlay();
    },
  });
  const { values, setValues } = form;

  return {
    form,
    unit: getUnit(values.vehicleId),
    fields: toFields(values),
    changeVehicle(vehicleId) {
      const isProposedReading =
        !trip && values.startOdometer === formatLastReading(values.vehicleId);
      setValues(
        isProposedReading
          ? { vehicleId, startOdometer: formatLastReading(vehicleId) }
          : { vehicleId },
      );
    },
    changeStartDate(startDate) {
      const isSameDay = values.startDate === values.endDate;
      setValues(isSameDay ? { startDate, endDate: startDate } : { startDate });
    },
    changeEndOdometer(endOdometer) {
      const isFinishing =
        trip?.endAt === null && values.endOdometer === '' && values.endTime === '';
      setValues({ endOdometer, ...(isFinishing && proposeArrival(trip.startAt, new Date())) });
    },
  };
}
