import { buildCustomer, buildJob, STATUS_ID } from '@/test/factories';

import { createJobValues, replaceCustomer, toJobFields, validateJob } from './jobForm';
import { createLabels } from './labels';

const bakery = buildCustomer({ address: '214 Alder Street' });
const dentist = buildCustomer({ address: '7 Quay Road' });
const emptyValues = createJobValues(undefined, undefined, STATUS_ID);

function listErrors(values, hasSuggestions = false) {
  const errors = validateJob({ ...emptyValues, ...values }, hasSuggestions, createLabels([]));
  return Object.entries(errors).filter(([, message]) => message);
}

test('a job started from a customer has their address', () => {
  expect(createJobValues(undefined, bakery, STATUS_ID)).toMatchObject({
    customerId: bakery.id,
    address: '214 Alder Street',
  });
});

test.each([
  ['', '7 Quay Road'],
  ['214 Alder Street', '7 Quay Road'],
  ['Warehouse, 9 Dock Lane', 'Warehouse, 9 Dock Lane'],
])('after another customer is picked, the address %j becomes %j', (address, expected) => {
  expect(replaceCustomer({ address }, bakery, dentist).address).toBe(expected);
});

test('a job converts to form values and back unchanged', () => {
  const job = buildJob({
    deadline: '2027-03-10',
    issue: 'Leak\nsince Friday',
    trackingNumber: '1Z9',
  });
  expect(job).toMatchObject(toJobFields(createJobValues(job, undefined, 'another-status')));
});

test('a customer is the only required input', () => {
  expect(listErrors({})).toEqual([['customerName', 'Pick the customer, or type a new name.']]);
});

test('a name that matches nobody is a valid new customer', () => {
  expect(listErrors({ customerName: 'Harbour Dental' })).toEqual([]);
});

test('a name that matches a customer does not create a duplicate unasked', () => {
  expect(listErrors({ customerName: 'Harbour' }, true)).toEqual([
    ['customerName', 'Pick one from the list, or add this name as new.'],
  ]);
});

test('a name that matches a customer can be added as new', () => {
  expect(listErrors({ customerName: 'Harbour', isNewCustomer: true }, true)).toEqual([]);
});

test.each([
  ['customerEmail', 'hello@quay', 'Enter an e-mail like name@example.com.'],
  ['customerName', 'x'.repeat(201), 'Use at most 200 characters.'],
  ['issue', 'x'.repeat(20_001), 'Use at most 20000 characters.'],
])('an invalid %s gets its own message', (name, value, expected) => {
  expect(listErrors({ customerName: 'Harbour Dental', [name]: value })).toEqual([[name, expected]]);
});
