import {
  createMaterialValues,
  suggestMaterials,
  toMaterialFields,
  validateMaterial,
} from './materialForm';

const VALUES = { name: 'Copper pipe', quantity: '3', unit: 'm', unitPrice: '12.50' };

describe('validation', () => {
  test('accepts a free material without a unit', () => {
    expect(validateMaterial({ ...VALUES, unit: '', unitPrice: '0' }, 'en-US')).toEqual({});
  });

  test.each([
    [{ name: '  ' }, { name: 'Fill this in.' }],
    [{ quantity: '0.00' }, { quantity: 'Enter more than zero.' }],
    [{ unit: 'x'.repeat(31) }, { unit: 'Use at most 30 characters.' }],
    [{ unitPrice: '' }, { unitPrice: 'Enter the price, or 0 if it’s free.' }],
    [{ unitPrice: '-1' }, { unitPrice: 'This can’t be below zero.' }],
  ])('refuses %j', (changes, expectedErrors) => {
    expect(validateMaterial({ ...VALUES, ...changes }, 'en-US')).toEqual(expectedErrors);
  });
});

test('a saved price is edited with the digits of the minor unit', () => {
  expect(createMaterialValues({ ...VALUES, unitPrice: '28.9' }, 'USD', 'en-US').unitPrice).toBe(
    '28.90',
  );
});

test.each([
  ['de-DE', 'EUR', '1250.5'],
  ['de-DE', 'KWD', '1.25'],
  ['ar-EG', 'KWD', '1.25'],
  ['fa-IR', 'USD', '12.5'],
  ['ja-JP', 'JPY', '0.0425'],
  ['en-US', 'USD', '999999999.9999'],
])('a saved line reads back unchanged in %s at %s %s', (locale, currency, unitPrice) => {
  const line = { name: 'Kabel', quantity: '1.125', unit: 'm', unitPrice };
  expect(toMaterialFields(createMaterialValues(line, currency, locale), locale)).toEqual(line);
});

describe('suggestions', () => {
  const recentMaterials = ['Copper pipe', 'Ball valve', 'Pipe clip', 'Düse'].map((name) => ({
    name,
    unit: '',
    unitPrice: '1',
  }));
  const suggestNames = (query) => suggestMaterials(recentMaterials, query).map(({ name }) => name);

  test('are the recent materials before anything is typed', () => {
    expect(suggestNames('')).toEqual(['Copper pipe', 'Ball valve', 'Pipe clip', 'Düse']);
  });

  test('list the names that start with the query first', () => {
    expect(suggestNames('pipe')).toEqual(['Pipe clip', 'Copper pipe']);
  });

  test('ignore letter case and accents', () => {
    expect(suggestNames('DUSE')).toEqual(['Düse']);
  });
});
