import { getFileName } from './fileName';

test.each([
  ['Job 42 Alder Street Bakery', 'Job 42 Alder Street Bakery.pdf'],
  ['Job #42 A/B: 50% "off"?\n', 'Job 42 A B 50 off.pdf'],
  ['../Заказ 热水器', 'Заказ 热水器.pdf'],
  ['???', 'Jobslip.pdf'],
  ['😀'.repeat(200), `${'😀'.repeat(60)}.pdf`],
])('getFileName turns %j into %j', (baseName, expected) => {
  expect(getFileName({ baseName, format: 'pdf' })).toBe(expected);
});
