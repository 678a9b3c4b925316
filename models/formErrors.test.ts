import { CustomerFieldsSchema } from '@/services/api/generated/schemas.gen';

import { getFieldErrors, pickEditedFields } from './formErrors';

test.each([
  [{ name: 'Harbour Dental', email: null }, {}],
  [{ name: '  ' }, { name: 'Fill this in.' }],
  [{ name: 'x'.repeat(201) }, { name: 'Use at most 200 characters.' }],
  [{ email: 'harbour' }, { email: 'Enter an e-mail like name@example.com.' }],
])('the server’s rules give the messages of case %#', (fields, expected) => {
  expect(getFieldErrors(CustomerFieldsSchema, fields)).toEqual(expected);
});

test('only edited fields are picked', () => {
  const editedFields = pickEditedFields({ name: 'A', phone: null }, { name: 'A', phone: '555' });

  expect(editedFields).toEqual({ phone: null });
});
