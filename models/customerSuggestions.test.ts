import { buildCustomer } from '@/test/factories';

import { suggestCustomers } from './customerSuggestions';

const residents = ['Abel', 'Baker', 'Chen', 'Diaz', 'Evans'].map((name) =>
  buildCustomer({ name, address: '1 Smith Street' }),
);
const customers = [...residents, buildCustomer({ name: 'Smith' })];

test('a name that starts with the query leads the five suggestions', () => {
  const names = suggestCustomers(customers, 'smith').map((customer) => customer.name);
  expect(names).toEqual(['Smith', 'Abel', 'Baker', 'Chen', 'Diaz']);
});

test('an unknown name has no suggestion', () => {
  expect(suggestCustomers(customers, 'Zimmer')).toEqual([]);
});
