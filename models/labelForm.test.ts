import { changeSingular, guessPlural, validateLabel } from './labelForm';

const CUSTOMER = { text: 'Customer', pluralText: 'Customers' };

test.each([
  ['Client', 'Clients'],
  ['Property', 'Properties'],
  ['Survey', 'Surveys'],
  ['Watch', 'Watches'],
  ['RMA', 'RMAs'],
  ['Клиент', 'Клиент'],
  ['', ''],
])('guessPlural of "%s" is "%s"', (singular, expected) => {
  expect(guessPlural(singular)).toBe(expected);
});

describe('changeSingular', () => {
  test('derives the plural while the singular is cleared and retyped', () => {
    const values = ['', 'S', 'Si', 'Site'].reduce(
      (current, text) => changeSingular(current, CUSTOMER, text),
      CUSTOMER,
    );
    expect(values).toEqual({ text: 'Site', pluralText: 'Sites' });
  });

  test('keeps a plural that the owner wrote', () => {
    const values = { text: 'Kunde', pluralText: 'Kunden' };
    expect(changeSingular(values, values, 'Kundin').pluralText).toBe('Kunden');
  });

  test('keeps an uncountable noun uncountable', () => {
    const values = { text: 'Time', pluralText: 'Time' };
    expect(changeSingular(values, values, 'Labour').pluralText).toBe('Labour');
  });
});

describe('validateLabel', () => {
  test('accepts 30 characters between spaces', () => {
    expect(validateLabel({ ...CUSTOMER, text: ` ${'a'.repeat(30)} ` })).toEqual({});
  });

  test('names the limit for 31 characters', () => {
    expect(validateLabel({ ...CUSTOMER, pluralText: 'a'.repeat(31) })).toEqual({
      pluralText: 'Use at most 30 characters.',
    });
  });

  test('refuses blank text', () => {
    expect(validateLabel({ ...CUSTOMER, text: '  ' })).toEqual({ text: 'Fill this in.' });
  });
});
