import { describeJobUsage, getJobAllowance } from './jobLimit';
import { createLabels } from './labels';

test.each([
  ['free', 9, false],
  ['free', 10, true],
  ['free', 25, true],
  ['pro', 20_000, false],
  ['custom', 20_000, false],
] as const)('on the %s plan with %i jobs, isAtLimit is %s', (plan, jobCount, expected) => {
  expect(getJobAllowance(plan, jobCount).isAtLimit).toBe(expected);
});

test('the usage text uses the renamed label', () => {
  const labels = createLabels([{ key: 'job', text: 'Repair', pluralText: 'Repairs' }]);
  expect(describeJobUsage(7, labels)).toBe('7 of 10 free repairs used');
});
