import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  getButton,
  getText,
  openJob,
  openTab,
  pickValue,
  pressButton,
  setOffline,
} from './support/actions';
import { Company, DEMO_USERS } from './support/api';
import { expect, test } from './support/fixtures';

/** Creates two jobs with 40 minutes each at a rate of 55, a material and a trip, in March 2026. */
async function logWork(company: Company): Promise<void> {
  const { memberId } = company;
  await company.saveRecord('member', { hourlyRate: '55' }, memberId);
  const vehicleId = await company.saveRecord('vehicle', { name: 'Transit', odometerUnit: 'km' });
  for (const [customerName, date] of [
    ['Harbour Dental', '2026-03-02'],
    ['Alder Street Bakery', '2026-03-04'],
  ]) {
    const jobId = await company.createJob(customerName);
    const [start, end] = [`${date}T09:00:00Z`, `${date}T09:40:00Z`];
    const note = `At ${customerName}`;
    await company.saveRecord('timeEntry', { jobId, memberId, date, start, end, note });
    const odometer = { startOdometer: '100', endOdometer: '112.5', unit: 'km' };
    await company.saveRecord('trip', {
      jobId,
      memberId,
      vehicleId,
      ...odometer,
      startAt: start,
      endAt: end,
    });
  }
}

async function openReport(page: Page, startDate: string, endDate: string): Promise<void> {
  await openTab(page, 'Reports');
  await openTab(page, 'Range');
  await pickValue(page, 'From', startDate);
  await pickValue(page, 'To', endDate);
}

test('offline, a report’s totals equal the sum of its jobs’ Overviews', async ({
  company,
  openDevice,
}) => {
  await logWork(company);
  const page = await openDevice(company.user);
  for (const customerName of ['Harbour Dental', 'Alder Street Bakery']) {
    await openJob(page, customerName);
    await expect(getButton(page, /^Labour/)).toContainText('$36.67');
    await pressButton(page, 'Back');
  }
  await setOffline(page, true);

  await openReport(page, '2026-03-01', '2026-03-31');

  await expect(getButton(page, /^Labour/)).toContainText('$73.34');
  await expect(getButton(page, /^Mileage\s*\d/)).toContainText('25 km');
});

test('a breakdown row opens the entries behind it', async ({ company, openDevice }) => {
  await logWork(company);
  const page = await openDevice(company.user);
  await openReport(page, '2026-03-01', '2026-03-31');

  await pressButton(page, /Harbour Dental/);

  await expect(getText(page, /At Harbour Dental/)).toBeVisible();
  await expect(getText(page, /At Alder Street Bakery/)).toHaveCount(0);
});

test('the timesheet of the chosen range goes out as CSV', async ({ company, openDevice }) => {
  await logWork(company);
  const page = await openDevice(company.user);
  await openReport(page, '2026-03-03', '2026-03-31');

  const download = page.waitForEvent('download');
  await pressButton(page, /^Timesheet/);

  const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(lines.slice(1)).toEqual([
    '2026-03-04,Alex Morgan,2,Alder Street Bakery,2026-03-04 09:00,2026-03-04 09:40,40,0.6667,55,36.67,At Alder Street Bakery',
  ]);
});

test('a member’s report holds only their own work', async ({ server, openDevice }) => {
  const company = await Company.open(server, DEMO_USERS.member);
  const { timeEntry: timeEntries } = await company.pullRecords();
  const dates = timeEntries.map((entry) => entry.date).sort();
  const page = await openDevice(company.user);
  await openReport(page, dates[0], dates.at(-1));

  const download = page.waitForEvent('download');
  await pressButton(page, /^Timesheet/);

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain('Maya Ruiz');
  expect(csv).not.toMatch(/Jon Okafor|Dana Whitfield/);
});
