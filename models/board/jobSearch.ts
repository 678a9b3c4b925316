import { formatJobNumber } from '../jobNumber';
import type { Customer, Job } from '../records';
import { createMatcher, createSearchText } from '../search';

type CustomerMap = ReadonlyMap<string, Customer>;

// Folding is the slow part of a search. A record is replaced when it changes, so an entry is valid
// for as long as its job and its customer are the same objects.
const searchTexts = new WeakMap<Job, { customer: Customer | undefined; text: string }>();

export function getJobSearchText(job: Job, customersById: CustomerMap): string {
  const customer = customersById.get(job.customerId);
  const entry = searchTexts.get(job);
  if (entry && entry.customer === customer) return entry.text;
  const text = createSearchText(
    [formatJobNumber(job.number), customer?.name, job.address, job.itemDetails, job.trackingNumber],
    customer?.phone,
  );
  searchTexts.set(job, { customer, text });
  return text;
}

export function createSearchPredicate(
  query: string,
  customersById: CustomerMap,
): (job: Job) => boolean {
  if (query.trim() === '') return () => true;
  const matchesText = createMatcher(query);
  return (job) => matchesText(getJobSearchText(job, customersById));
}

/** Puts job 42 first for the query "42" or "#42", which also matches #142 and phone numbers. */
export function rankExactNumberFirst(jobs: readonly Job[], query: string): readonly Job[] {
  const digits = /^#?(\d+)$/.exec(query.trim())?.[1];
  const exactJob = digits && jobs.find((job) => job.number === Number(digits));
  return exactJob ? [exactJob, ...jobs.filter((job) => job !== exactJob)] : jobs;
}
