import { buildCustomer, buildJob } from '@/test/factories';

import { countJobsByCustomer, filterCustomers, getInitial, sortCustomers } from './customers';

const ada = buildCustomer({ name: 'Ada', phone: '(503) 555-0100', address: '1 Elm Street' });
const emile = buildCustomer({ name: 'Émile', email: 'emile@zola.example' });

test('sorting ignores case and accents, and puts a prefix first', () => {
  const customers = ['fay', 'Émile', 'Ada King', 'Eve', 'Ada'].map((name) =>
    buildCustomer({ name }),
  );

  const names = sortCustomers(customers).map(({ name }) => name);

  expect(names).toEqual(['Ada', 'Ada King', 'Émile', 'Eve', 'fay']);
});

test.each([
  ['EMILE', [emile]],
  ['zola', [emile]],
  ['elm ada', [ada]],
  ['5035550100', [ada]],
  ['  ', [ada, emile]],
])('the query "%s" finds its customers', (query, expected) => {
  expect(filterCustomers([ada, emile], query)).toEqual(expected);
});

test.each([
  ['émile', 'E'],
  ['Иван', 'И'],
  ['24/7 Laundry', '#'],
])('%s is listed under %s', (name, initial) => {
  expect(getInitial(buildCustomer({ name }))).toBe(initial);
});

test('jobs are counted per customer', () => {
  const jobs = ['a', 'b', 'a'].map((customerId) => buildJob({ customerId }));

  expect(Object.fromEntries(countJobsByCustomer(jobs))).toEqual({ a: 2, b: 1 });
});
