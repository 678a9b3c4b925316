import { getButton, openJob, pressButton } from '../support/actions';
import { captureMainScreen, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { logTime } from '../support/worklogActions';

test('the offers that a new owner sees', async ({ company, openDevice }) => {
  await company.createJob('Alder Street Bakery', { assigneeId: company.memberId });
  const page = await openDevice(company.user);
  await captureScreen(page, 'board/first-job');
  await openJob(page);
  await captureScreen(page, 'jobs/overview-first-job');
  await logTime(page, { start: '09:00', end: '11:30' });
  await captureMainScreen(page, 'time/reminder-offer');

  await pressButton(page, 'Print PDF');
  await getButton(page, 'Turn on').waitFor();
  await captureScreen(page, 'ticket/signatures-off');
  await pressButton(page, 'Turn on');
  await getButton(page, 'Sign on this phone').waitFor();
  await captureMainScreen(page, 'ticket/unsigned');
});
