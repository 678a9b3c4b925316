import { createLabels } from './labels';
import { createReminderContent, describeSchedule } from './reminder';

test('createReminderContent uses the standard words by default', () => {
  expect(createReminderContent(createLabels([])).body).toBe(
    "Log today's time and materials before you close out.",
  );
});

test('createReminderContent uses renamed labels', () => {
  const labels = createLabels([
    { key: 'time', text: 'Labour', pluralText: 'Labour' },
    { key: 'material', text: 'Part', pluralText: 'Parts' },
  ]);
  expect(createReminderContent(labels).body).toBe(
    "Log today's labour and parts before you close out.",
  );
});

test.each([
  [false, 'en-US', /^Weekdays at 5:00\sPM$/],
  [true, 'de-DE', /^Every day at 17:00$/],
])('describeSchedule with includeWeekends %s in %s', (includeWeekends, locale, expected) => {
  expect(describeSchedule({ time: '17:00', includeWeekends }, locale)).toMatch(expected);
});
