import {
  formatDuration,
  formatDurationWithUnits,
  formatElapsedTime,
  formatHours,
  formatMileage,
  formatQuantity,
} from './numberFormat';

test.each([
  [150, 'en-US', '2.5 h'],
  [40, 'en-US', '0.67 h'],
  [225, 'de-DE', '3,75 h'],
])('formatHours shows %d minutes in %s as %s', (minutes, locale, expected) => {
  expect(formatHours(minutes, locale)).toBe(expected);
});

test('formatDuration does not wrap at 24 hours', () => {
  expect(formatDuration(25 * 60 + 5)).toBe('25:05');
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [150, '2 h 30 min'],
])('formatDurationWithUnits shows %d minutes as %s', (minutes, expected) => {
  expect(formatDurationWithUnits(minutes)).toBe(expected);
});

test.each([
  [2_832_999, '0:47:12'],
  [-5000, '0:00:00'],
])('formatElapsedTime shows %d ms as %s', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});

test.each([
  ['2.500', 'm', '2.5 m'],
  ['0.125', '', '0.125'],
])('formatQuantity shows %s "%s" as %s', (quantity, unit, expected) => {
  expect(formatQuantity(quantity, unit, 'en-US')).toBe(expected);
});

test('formatMileage keeps kilometres and miles apart', () => {
  expect(formatMileage({ mi: '18.4', km: '12' }, 'km', 'en-US')).toBe('12 km + 18.4 mi');
});

test('formatMileage shows zero in emptyUnit when there is no distance', () => {
  expect(formatMileage({}, 'mi', 'en-US')).toBe('0 mi');
});
