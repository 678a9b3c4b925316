import { formatMoney, formatPrice, roundMoney } from './money';

test.each([
  ['1.005', 'USD', '1.01'],
  ['1.0049', 'USD', '1.00'],
  ['2.5', 'JPY', '3'],
  ['1.2345', 'KWD', '1.235'],
  ['999999999999.995', 'EUR', '1000000000000.00'],
])('roundMoney rounds %s %s half up to %s', (amount, currency, expected) => {
  expect(roundMoney(amount, currency)).toBe(expected);
});

test.each([
  ['42.5', 'USD', 'en-US', '$42.50'],
  ['1234.5', 'EUR', 'de-DE', '1.234,50\u00a0€'],
  ['1200', 'JPY', 'en-US', '¥1,200'],
  ['1.005', 'USD', 'en-US', '$1.01'],
])('formatMoney shows %s %s in %s as %s', (amount, currency, locale, expected) => {
  expect(formatMoney(amount, currency, locale)).toBe(expected);
});

test.each([
  ['0.0425', '$0.0425'],
  ['12.5000', '$12.50'],
])('formatPrice shows every significant digit of %s', (price, expected) => {
  expect(formatPrice(price, 'USD', 'en-US')).toBe(expected);
});
