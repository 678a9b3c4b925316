import { MaterialLineFieldsSchema } from '@/services/api/generated/schemas.gen';

import { getFieldErrors } from './formErrors';
import { getMinorUnitDigits } from './money';
import { formatNumber, MAX_DECIMALS } from './numberFormat';
import { formatDecimalInput, parseDecimal } from './numberParser';
import type { MaterialLine } from './records';
import { createMatcher, foldText } from './search';

const MAX_SUGGESTION_COUNT = 12;

/** As typed, or with the API's decimal strings after `toMaterialFields`. */
export type MaterialValues = Pick<MaterialLine, 'name' | 'quantity' | 'unit' | 'unitPrice'>;

export type MaterialSuggestion = Omit<MaterialValues, 'quantity'>;

/** Returns the text for editing a price, with all digits of the minor unit: "28.90". */
export function formatPriceInput(price: string, currency: string, locale: string): string {
  const minimumFractionDigits = getMinorUnitDigits(currency);
  const options = {
    minimumFractionDigits,
    maximumFractionDigits: MAX_DECIMALS.price,
    useGrouping: false,
  };
  return formatNumber(Number(price), options, locale);
}

export function createMaterialValues(
  line: MaterialValues | undefined,
  currency: string,
  locale: string,
): MaterialValues {
  return {
    name: line?.name ?? '',
    quantity: formatDecimalInput(line?.quantity ?? '1', locale),
    unit: line?.unit ?? '',
    unitPrice: line ? formatPriceInput(line.unitPrice, currency, locale) : '',
  };
}

export function validateMaterial(
  values: MaterialValues,
  locale: string,
): Partial<Record<keyof MaterialValues, string>> {
  const errors: Partial<MaterialValues> = getFieldErrors(MaterialLineFieldsSchema, {
    name: values.name.trim(),
    unit: values.unit.trim(),
  });
  const quantity = parseDecimal(values.quantity, 'quantity', locale);
  if (quantity.status !== 'valid') errors.quantity = quantity.message;
  else if (quantity.value === '0') errors.quantity = 'Enter more than zero.';

  const unitPrice = parseDecimal(values.unitPrice, 'price', locale);
  if (unitPrice.status === 'empty') errors.unitPrice = 'Enter the price, or 0 if it’s free.';
  else if (unitPrice.status !== 'valid') errors.unitPrice = unitPrice.message;
  return errors;
}

/** Returns the fields to store, or null while the quantity or the price is not a number. */
export function toMaterialFields(values: MaterialValues, locale: string): MaterialValues | null {
  const quantity = parseDecimal(values.quantity, 'quantity', locale);
  const unitPrice = parseDecimal(values.unitPrice, 'price', locale);
  if (quantity.status !== 'valid' || unitPrice.status !== 'valid') return null;
  return {
    name: values.name.trim(),
    quantity: quantity.value,
    unit: values.unit.trim(),
    unitPrice: unitPrice.value,
  };
}

/** Returns the `recentMaterials` that match `query`, those that start with it first. */
export function suggestMaterials(
  recentMaterials: readonly MaterialSuggestion[],
  query: string,
): MaterialSuggestion[] {
  const matchesQuery = createMatcher(query);
  const prefix = foldText(query.trim());
  const startsWithQuery = ({ name }: MaterialSuggestion): number =>
    Number(foldText(name).startsWith(prefix));
  return recentMaterials
    .filter(({ name }) => matchesQuery(foldText(name)))
    .sort((first, second) => startsWithQuery(second) - startsWithQuery(first))
    .slice(0, MAX_SUGGESTION_COUNT);
}
