import type { Customer, Job } from './records';
import { createMatcher, createSearchText } from './search';

/** The heading of the names that do not start with a letter that has a case. */
const OTHER_INITIAL = '#';

// Folding is the slow part of sorting and searching. A record is replaced when it changes.
const searchTexts = new WeakMap<Customer, string>();

/** The text starts with the folded name, so it is also the sort key. */
function getSearchText(customer: Customer): string {
  let text = searchTexts.get(customer);
  if (text === undefined) {
    text = createSearchText([customer.name, customer.address, customer.email], customer.phone);
    searchTexts.set(customer, text);
  }
  return text;
}

/** Sorts by name, ignoring case and accents. `Intl.Collator` is too slow for this on Hermes. */
export function sortCustomers(customers: readonly Customer[]): Customer[] {
  return customers
    .map((customer) => ({ customer, key: getSearchText(customer) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ customer }) => customer);
}

/** Keeps the customers whose name, address, e-mail or phone number match `query`. */
export function filterCustomers(
  customers: readonly Customer[],
  query: string,
): readonly Customer[] {
  if (query.trim() === '') return customers;
  const matchesText = createMatcher(query);
  return customers.filter((customer) => matchesText(getSearchText(customer)));
}

/** Returns the letter under which `customer` is listed. */
export function getInitial(customer: Customer): string {
  const letter = getSearchText(customer).charAt(0);
  return letter.toUpperCase() === letter ? OTHER_INITIAL : letter.toUpperCase();
}

export function countJobsByCustomer(jobs: readonly Job[]): ReadonlyMap<string, number> {
  const counts = new Map<string, number>();
  for (const { customerId } of jobs) counts.set(customerId, (counts.get(customerId) ?? 0) + 1);
  return counts;
}
