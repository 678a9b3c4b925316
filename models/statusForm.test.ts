import { validateStatus } from './statusForm';

test.each([
  ['Paid', undefined],
  [' done ', 'Another status already has this name.'],
  ['  ', 'Fill this in.'],
  ['a'.repeat(31), 'Use at most 30 characters.'],
])('validateStatus of "%s" gives %s', (name, expected) => {
  expect(validateStatus({ name, isClosed: false }, ['Pending', 'Done']).name).toBe(expected);
});
