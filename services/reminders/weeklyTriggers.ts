/** Weekday 1 is Sunday. */
const WORKING_WEEKDAYS = [2, 3, 4, 5, 6];
const ALL_WEEKDAYS = [1, ...WORKING_WEEKDAYS, 7];

export interface WeeklyTrigger {
  weekday: number;
  hour: number;
  minute: number;
}

export function listWeeklyTriggers(time: string, includeWeekends: boolean): WeeklyTrigger[] {
  const [, hour, minute] = /^([01]\d|2[0-3]):([0-5]\d)$/.exec(time) ?? [];
  if (hour === undefined) throw new RangeError(`time "${time}" is not in HH:mm format`);
  const weekdays = includeWeekends ? ALL_WEEKDAYS : WORKING_WEEKDAYS;
  return weekdays.map((weekday) => ({ weekday, hour: Number(hour), minute: Number(minute) }));
}
