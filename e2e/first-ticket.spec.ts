import type { Page } from '@playwright/test';

import { addMember } from './support/accountActions';
import { getButton, getText, getTextField, pressButton, setOffline } from './support/actions';
import { createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { saveJob } from './support/jobActions';
import { drawSignature, printTicket } from './support/ticketActions';
import { addMaterial, logTime } from './support/worklogActions';

/** Starts on the board and ends on the PDF preview. */
async function createJobWithWork(page: Page): Promise<void> {
  await pressButton(page, 'New job');
  await expect(getTextField(page, 'Customer')).toBeFocused();
  await page.keyboard.type('Quayside Café');
  await saveJob(page);
  await logTime(page, { start: '09:00', end: '11:30' });
  await addMaterial(page, { name: 'Anode rod', quantity: '3', price: '12.50' });
  await pressButton(page, 'Print PDF');
}

async function signFromPreview(page: Page): Promise<void> {
  await pressButton(page, 'Sign on this phone');
  await drawSignature(page);
  await pressButton(page, 'Save');
  await expect(getText(page, /^Signed /)).toBeVisible();
}

async function expectSignedTicket(page: Page, employeeName: string): Promise<void> {
  const { text, images } = await printTicket(page);
  expect(text).toContain(`${employeeName} 2:30 2.5 h`);
  expect(text).toContain('$37.50');
  expect(images).toHaveLength(1);
}

test('a new owner reaches a signed ticket without opening Settings', async ({ openDevice }) => {
  const page = await openDevice(createUser('Sam Carter'));
  await getTextField(page, 'Company name').fill('Carter Plumbing');
  await pressButton(page, 'Create company');
  await createJobWithWork(page);

  await pressButton(page, 'Turn on');
  await signFromPreview(page);

  await expectSignedTicket(page, 'Sam Carter');
});

test('a member reaches a signed ticket without a connection', async ({ company, openDevice }) => {
  await company.saveRecord('workspace', { signatureEnabled: true }, company.workspaceId);
  const page = await openDevice((await addMember(company, 'Lee Park')).user);
  await getButton(page, 'New job').waitFor();
  await setOffline(page, true);
  await createJobWithWork(page);

  await signFromPreview(page);

  await expectSignedTicket(page, 'Lee Park');
});
