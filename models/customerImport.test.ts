import type { ImportReport } from '@/services/api/generated';

import { chooseInitialOutcome, describeImportCounts, groupImportRows } from './customerImport';
import { createLabels } from './labels';

const report: ImportReport = {
  isSaved: false,
  headerRowNumber: 1,
  columns: [],
  warnings: [],
  newCount: 3,
  duplicateCount: 1,
  skippedCount: 0,
  newCustomers: [],
  duplicateRows: [{ rowNumber: 2, name: 'Ada', firstRowNumber: null }],
  skippedRows: [],
};

test('the summary leaves out problems that did not occur', () => {
  expect(describeImportCounts(report)).toBe('3 new · 1 duplicate');
});

test('a duplicate of a stored customer is described with the renamed label', () => {
  const defaults = createLabels([]);
  const labels = { ...defaults, customer: { ...defaults.customer, lowerPlural: 'clients' } };

  const [row] = groupImportRows(report, labels).duplicate.rows;

  expect(row?.lines).toEqual(['Already one of your clients.']);
});

test.each([
  [{ skippedCount: 1 }, 'new'],
  [{ skippedCount: 1, isSaved: true }, 'skipped'],
  [{ skippedCount: 1, newCount: 0 }, 'skipped'],
  [{ newCount: 0 }, 'duplicate'],
])('a report with %o opens on the %s rows', (changes, outcome) => {
  expect(chooseInitialOutcome({ ...report, ...changes })).toBe(outcome);
});
