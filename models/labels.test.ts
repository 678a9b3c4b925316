import { createLabels, formatCount } from './labels';

test('a renamed label replaces the default', () => {
  const labels = createLabels([{ key: 'customer', text: 'Client', pluralText: 'Clients' }]);

  expect(labels.customer).toEqual({
    singular: 'Client',
    plural: 'Clients',
    lower: 'client',
    lowerPlural: 'clients',
  });
});

test('an abbreviation keeps its capitals inside a sentence', () => {
  const labels = createLabels([{ key: 'job', text: 'RMA Ticket', pluralText: 'RMAs' }]);

  expect([labels.job.lower, labels.job.lowerPlural]).toEqual(['RMA ticket', 'RMAs']);
});

test.each([
  [0, '0 jobs'],
  [1, '1 job'],
  [2, '2 jobs'],
])('a count of %i reads "%s"', (count, expected) => {
  expect(formatCount(count, createLabels([]).job)).toBe(expected);
});
