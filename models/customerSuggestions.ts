import type { Customer } from './records';
import { createMatcher, createSearchText, foldText } from './search';

const SUGGESTION_LIMIT = 5;

const searchTexts = new WeakMap<Customer, string>();

function getSearchText(customer: Customer): string {
  const { name, address, email, phone } = customer;
  const text = searchTexts.get(customer) ?? createSearchText([name, address, email], phone);
  searchTexts.set(customer, text);
  return text;
}

/** Returns the best few matches of `query`: names that start with it first, then the newest. */
export function suggestCustomers(customers: readonly Customer[], query: string): Customer[] {
  const prefix = foldText(query.trim());
  const matchesText = createMatcher(query);
  const matches = customers
    .filter((customer) => prefix === '' || matchesText(getSearchText(customer)))
    .map((customer) => ({ customer, rank: getRank(customer) }));

  function getRank(customer: Customer): number {
    if (prefix === '' || getSearchText(customer).startsWith(`${prefix}\n`)) return 0;
    return getSearchText(customer).startsWith(prefix) ? 1 : 2;
  }

  return matches
    .sort(
      (first, second) =>
        first.rank - second.rank || (first.customer.updatedAt < second.customer.updatedAt ? 1 : -1),
    )
    .slice(0, SUGGESTION_LIMIT)
    .map(({ customer }) => customer);
}
