import { toEmployeeFields, validateEmployee } from './employeeForm';

const VALUES = { name: ' Lee Park ', email: '', hourlyRate: '', sendsInvite: false };

test('a blank e-mail and rate are stored as null, not as empty text or zero', () => {
  expect(validateEmployee(VALUES, 'en-US')).toEqual({});
  expect(toEmployeeFields(VALUES, 'en-US')).toEqual({
    name: 'Lee Park',
    email: null,
    hourlyRate: null,
  });
});

test('a rate is read with the phone’s decimal separator', () => {
  expect(toEmployeeFields({ ...VALUES, hourlyRate: '42,50' }, 'de-DE').hourlyRate).toBe('42.5');
});

test.each([
  ['email', { sendsInvite: true }],
  ['email', { email: 'lee@northside' }],
  ['name', { name: '  ' }],
  ['hourlyRate', { hourlyRate: '-5' }],
  ['hourlyRate', { hourlyRate: 'forty' }],
])('%s is refused for %j', (fieldName, values) => {
  expect(Object.keys(validateEmployee({ ...VALUES, ...values }, 'en-US'))).toEqual([fieldName]);
});
