import { createLabels } from './labels';
import { describeLimit } from './plans';

const labels = createLabels([{ key: 'job', text: 'Repair', pluralText: 'Repairs' }]);
const FREE = { plan: 'free', jobCount: 10, jobLimit: 10, seatCount: 1, seatLimit: 1 };
const PRO = { plan: 'pro', jobCount: 10, jobLimit: null, seatCount: 25, seatLimit: 25 };

test.each([
  ['jobLimit', 'a full free plan', FREE, 'The free plan holds 10 repairs'],
  ['seatLimit', 'the free plan', FREE, 'Adding employees needs the Pro plan.'],
  ['seatLimit', 'a full Pro plan', PRO, 'All 25 seats are taken.'],
])('describeLimit explains %s on %s', (reason, _description, usage, expected) => {
  expect(describeLimit(reason, usage, labels)).toContain(expected);
});

test.each([
  ['jobLimit', 'an upgrade', PRO],
  ['jobLimit', 'a deletion', { ...FREE, jobCount: 9 }],
  ['seatLimit', 'a removal', { ...PRO, seatCount: 24 }],
])('describeLimit returns null for %s after %s', (reason, _description, usage) => {
  expect(describeLimit(reason, usage, labels)).toBeNull();
});
