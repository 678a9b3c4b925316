export type DistanceUnit = 'km' | 'mi';

/** Distance per unit as decimal strings. A unit without a finished trip is absent. */
export type Mileage = Partial<Record<DistanceUnit, string>>;

export const MAX_DECIMALS = { price: 4, quantity: 3, odometer: 1 } as const;

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Caches the formatter, whose construction is slow in Hermes. */
export function formatNumber(
  value: number,
  options: Intl.NumberFormatOptions,
  locale: string,
): string {
  const cacheKey = JSON.stringify([locale, options]);
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(value);
}

/** Formats decimal hours: "2.5 h". */
export function formatHours(minutes: number, locale: string): string {
  return `${formatNumber(minutes / 60, { maximumFractionDigits: 2 }, locale)} h`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats hours and minutes for a column: "2:30". */
export function formatDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`;
}

/** Formats hours and minutes for a sentence: "2 h 30 min", "2 h" or "45 min". */
export function formatDurationWithUnits(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** Formats a running timer: "0:47:12". A start in the future shows as zero. */
export function formatElapsedTime(elapsedMs: number): string {
  const seconds = Math.max(0, Math.floor(elapsedMs / 1000));
  return `${formatDuration(Math.floor(seconds / 60))}:${padTwoDigits(seconds % 60)}`;
}

/** Formats a quantity and its unit, which may be empty: "2.5 m". */
export function formatQuantity(quantity: string, unit: string, locale: string): string {
  const options = { maximumFractionDigits: MAX_DECIMALS.quantity };
  return `${formatNumber(Number(quantity), options, locale)} ${unit}`.trim();
}

/** Formats an odometer reading: "41,200.5". */
export function formatOdometer(reading: string, locale: string): string {
  return formatNumber(Number(reading), { maximumFractionDigits: MAX_DECIMALS.odometer }, locale);
}

/** Formats a distance: "18.4 mi". */
export function formatDistance(distance: string, unit: DistanceUnit, locale: string): string {
  return `${formatOdometer(distance, locale)} ${unit}`;
}

/** Formats each unit apart, "12 km + 18.4 mi", or zero in `emptyUnit` when there is no distance. */
export function formatMileage(mileage: Mileage, emptyUnit: DistanceUnit, locale: string): string {
  const distances = (['km', 'mi'] as const).flatMap((unit) =>
    mileage[unit] === undefined ? [] : [formatDistance(mileage[unit], unit, locale)],
  );
  return distances.join(' + ') || formatDistance('0', emptyUnit, locale);
}
