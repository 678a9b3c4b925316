import { createCustomerFormValues, toCustomerFields, validateCustomerForm } from './customerForm';

const values = { ...createCustomerFormValues(undefined), name: ' Ada King ' };

test('text is trimmed and blank fields are saved as null', () => {
  expect(toCustomerFields({ ...values, phone: ' ' })).toEqual({
    name: 'Ada King',
    phone: null,
    email: null,
    address: null,
    notes: null,
  });
});

test('a name alone is valid', () => {
  expect(validateCustomerForm(values)).toEqual({});
});

test.each([
  ['name', ' '],
  ['email', 'ada@king'],
  ['phone', '1'.repeat(201)],
])('an invalid %s gets an error', (field, value) => {
  expect(Object.keys(validateCustomerForm({ ...values, [field]: value }))).toEqual([field]);
});
