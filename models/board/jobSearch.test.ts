import { buildCustomer, buildJob, CUSTOMER_ID } from '@/test/factories';

import { createSearchPredicate, rankExactNumberFirst } from './jobSearch';

const customer = buildCustomer({ id: CUSTOMER_ID, name: 'Café Müller', phone: '(503) 555-0177' });
const customersById = new Map([[CUSTOMER_ID, customer]]);
const job = buildJob({
  number: 42,
  address: '7 Quay Road',
  itemDetails: 'Water heater',
  trackingNumber: '1Z999AA1',
});

test.each([
  '42',
  '#42',
  'cafe MULLER',
  '5035550177',
  '555-0177',
  'quay',
  'heater müller',
  '1z999',
  ' ',
])('the query %j finds the job', (query) => {
  expect(createSearchPredicate(query, customersById)(job)).toBe(true);
});

test.each(['#43', 'boiler', 'heater bakery'])('the query %j does not find the job', (query) => {
  expect(createSearchPredicate(query, customersById)(job)).toBe(false);
});

test('a job is found under the new name of its customer', () => {
  createSearchPredicate('cafe', customersById)(job);
  const renamedCustomers = new Map([[CUSTOMER_ID, { ...customer, name: 'Harbour Dental' }]]);
  expect(createSearchPredicate('harbour', renamedCustomers)(job)).toBe(true);
});

test.each(['42', '#42'])('the query %j lists job 42 before job 142', (query) => {
  expect(rankExactNumberFirst([buildJob({ number: 142 }), job], query)[0]).toBe(job);
});
