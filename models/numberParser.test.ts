import { Big } from 'big.js';
import * as fc from 'fast-check';

import { formatDecimalInput, parseDecimal } from './numberParser';
import { calculateLineTotal } from './totals';

test('quantity 2,5 at price 4,20 on a German phone costs 10.50', () => {
  const quantity = parseDecimal('2,5', 'quantity', 'de-DE').value;
  const unitPrice = parseDecimal('4,20', 'price', 'de-DE').value;
  expect(calculateLineTotal({ quantity, unitPrice }, 'EUR')).toBe('10.50');
});

test.each([
  ['2.5', 'de-DE', '2.5'],
  ['1,250', 'de-DE', '1.25'],
  ['0.125', 'de-DE', '0.125'],
  ['1.250', 'en-US', '1.25'],
  ['2,5', 'en-US', '2.5'],
  [' .5 ', 'en-US', '0.5'],
  ['007.', 'en-US', '7'],
  ['1,234.50', 'en-US', '1234.5'],
  ['1.234,50', 'de-DE', '1234.5'],
  ['1\u202f234,5', 'fr-FR', '1234.5'],
  ['1’234.50', 'de-CH', '1234.5'],
  ['1,23,456', 'en-IN', '123456'],
  ['١٢٫٥', 'ar-EG', '12.5'],
  ['999999999.9999', 'en-US', '999999999.9999'],
])('"%s" in %s is %s', (text, locale, value) => {
  expect(parseDecimal(text, 'price', locale)).toEqual({ status: 'valid', value });
});

test.each([
  ['1.250', 'de-DE', 'Do you mean 1250 or 1,25? Type it that way.'],
  ['1,250', 'en-US', 'Do you mean 1250 or 1.25? Type it that way.'],
])('"%s" in %s is ambiguous', (text, locale, message) => {
  expect(parseDecimal(text, 'price', locale)).toEqual({ status: 'ambiguous', message });
});

test.each([
  ['  ', 'price', 'empty'],
  ['.', 'price', 'invalid'],
  ['1e3', 'price', 'invalid'],
  ['12 kg', 'quantity', 'invalid'],
  ['1 5', 'quantity', 'invalid'],
  ['1.2.3', 'price', 'invalid'],
  ['1.234.5', 'price', 'invalid'],
  ['-1', 'price', 'negative'],
  ['1000000000', 'price', 'tooLarge'],
  ['0.00001', 'price', 'tooPrecise'],
  ['0.0001', 'quantity', 'tooPrecise'],
  ['1200.25', 'odometer', 'tooPrecise'],
])('"%s" as a %s is %s', (text, kind, status) => {
  expect(parseDecimal(text, kind, 'en-US').status).toBe(status);
});

const PROPERTY_OPTIONS = { seed: 1, numRuns: 3000 };
const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'hi-IN', 'ar-EG', 'fa-IR');
const prices = fc
  .tuple(fc.nat(9_999_999), fc.integer({ min: -4, max: 2 }))
  .map(([digits, exponent]) => new Big(`${digits}e${exponent}`).toFixed());

test('a stored value survives editing in every locale', () => {
  const property = fc.property(prices, locales, (value, locale) => {
    const result = parseDecimal(formatDecimalInput(value, locale), 'price', locale);
    expect(result).toEqual({ status: 'valid', value });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a number in the locale's own format is never read as another number", () => {
  const property = fc.property(prices, locales, (value, locale) => {
    const text = Number(value).toLocaleString(locale, { maximumFractionDigits: 4 });
    expect([value, undefined]).toContain(parseDecimal(text, 'price', locale).value);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any text gives a message or a value within the limits of the API', () => {
  const numberLikeText = fc.string({ unit: fc.constantFrom(..."0123456789.,' -e") });
  const texts = fc.oneof(fc.string({ unit: 'binary' }), numberLikeText);
  const property = fc.property(texts, locales, (text, locale) => {
    const result = parseDecimal(text, 'quantity', locale);
    if (result.status === 'valid') expect(result.value).toMatch(/^\d{1,9}(\.\d{1,3})?$/);
    else expect(result.message).toMatch(/\.$/);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
