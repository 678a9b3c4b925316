import { getButton, getText, openJob, openTab, pressButton, setOffline } from './support/actions';
import { expect, test } from './support/fixtures';
import { renderLogo, renderSignature } from './support/sampleImages';
import { countStoredFiles, drawSignature, printTicket, uploadImage } from './support/ticketActions';

let jobId: string;
test.beforeEach(async ({ company }) => {
  jobId = await company.createJob();
  await company.saveRecord('workspace', { signatureEnabled: true }, company.workspaceId);
});

/** Returns the share of an RGB or RGBA image's pixels whose red value passes `predicate`. */
function measurePixelShare({ data, channels, width, height }, predicate): number {
  const matches = data.filter((value, index) => index % channels === 0 && predicate(value));
  return matches.length / (width * height);
}

test('a signature drawn offline in the dark theme prints dark on white with its time', async ({
  company,
  openDevice,
}) => {
  const page = await openDevice(company.user, { colorScheme: 'dark' });
  await openJob(page);
  await setOffline(page, true);
  await pressButton(page, 'Signature');
  await drawSignature(page);
  await pressButton(page, 'Save');
  await pressButton(page, 'Print PDF');
  const { text, images } = await printTicket(page);

  expect(images).toHaveLength(1);
  expect(measurePixelShare(images[0], (red) => red < 80)).toBeGreaterThan(0.02);
  expect(measurePixelShare(images[0], (red) => red > 240)).toBeGreaterThan(0.8);

  await setOffline(page, false);
  const readSignedAt = async () => (await company.pullRecords()).job[0].signedAt;
  await expect.poll(readSignedAt).not.toBeNull();
  const options = { dateStyle: 'medium', timeStyle: 'short', timeZone: 'UTC' } as const;
  const expectedTime = new Date(await readSignedAt()).toLocaleString('en-US', options);
  expect(text).toContain(expectedTime.normalize('NFKC'));
});

test('a cleared pad cannot be saved', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openJob(page);
  await pressButton(page, 'Signature');
  await drawSignature(page);
  await expect(getButton(page, 'Save')).toBeEnabled();
  await pressButton(page, 'Clear');
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test.describe('on a job signed on another phone', () => {
  test.beforeEach(async ({ browser, company }) => {
    const signatureUrl = await uploadImage(company, await renderSignature(browser));
    await company.saveRecord('job', { signatureUrl, signedAt: '2026-03-04T15:30:00Z' }, jobId);
  });

  test('replacing the signature asks first', async ({ company, openDevice }) => {
    const page = await openDevice(company.user);
    await openJob(page);
    await pressButton(page, 'Signature');
    await pressButton(page, 'Sign again');
    await expect(page.getByRole('alertdialog', { name: 'Replace the signature?' })).toBeVisible();
    await pressButton(page, 'Replace');
    await expect(page.getByRole('img', { name: 'Signature pad' })).toBeVisible();
  });

  test('the logo and the signature print offline', async ({ browser, company, openDevice }) => {
    const logoUrl = await uploadImage(company, await renderLogo(browser));
    await company.saveRecord('workspace', { logoUrl }, company.workspaceId);
    const page = await openDevice(company.user);
    await openJob(page);
    await expect.poll(() => countStoredFiles(page)).toBeGreaterThanOrEqual(2);
    await setOffline(page, true);

    await pressButton(page, 'Print PDF');
    const { images } = await printTicket(page);
    expect(images.map((image) => image.width)).toEqual([240, 560]);
  });

  test('the signature can be left off the ticket', async ({ company, openDevice }) => {
    const page = await openDevice(company.user);
    await openJob(page);
    await pressButton(page, 'Print PDF');
    await page.getByRole('switch', { name: 'Include signature' }).click();
    const { text, images } = await printTicket(page);
    expect(images).toEqual([]);
    expect(text).not.toMatch(/Sign/);
  });
});

test('the ticket uses a renamed label', async ({ company, openDevice }) => {
  await company.renameLabel('customer', 'Client');
  const page = await openDevice(company.user);
  await openJob(page);
  await pressButton(page, 'Print PDF');
  const { text } = await printTicket(page);
  expect(text).toContain('Client\nAlder Street Bakery');
  expect(text).not.toContain('Customer');
});

test('the screen and the ticket round two lines of 0.5 × 2.01 alike', async ({
  company,
  openDevice,
}) => {
  for (const name of ['Washer', 'Gasket']) {
    const line = { jobId, name, quantity: '0.5', unit: 'kg', unitPrice: '2.01' };
    await company.saveRecord('materialLine', line);
  }
  const page = await openDevice(company.user);
  await openJob(page);
  await openTab(page, 'Materials');
  await expect(getText(page, '$1.01')).toHaveCount(2);
  await expect(getText(page, '$2.02')).toBeVisible();

  await pressButton(page, 'Print PDF');
  const { text } = await printTicket(page);
  expect(text).toMatch(/\$2\.01 \$1\.01\n.*\$2\.01 \$1\.01\nTotal \$2\.02/);
});
