import { filterCustomers, sortCustomers } from './customers';
import type { Customer } from './records';
import { foldText } from './search';

const SUGGESTION_LIMIT = 5;

/** Returns the first few matches of `query`, led by the names that start with it. */
export function suggestCustomers(customers: readonly Customer[], query: string): Customer[] {
  const prefix = foldText(query.trim());
  const matches = sortCustomers(filterCustomers(customers, query));
  // Sorted names with a common prefix are adjacent, so only the first of them has to be found.
  const prefixIndex = matches.findIndex((customer) => foldText(customer.name).startsWith(prefix));
  const startIndex = Math.max(0, prefixIndex);
  return [...matches.slice(startIndex), ...matches.slice(0, startIndex)].slice(0, SUGGESTION_LIMIT);
}
