import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getTextField, pressButton, setOffline, waitUntilSynced } from './actions';
import type { Company } from './api';
import { pressRow } from './settingsActions';
import { addMaterial } from './worklogActions';

/** Matches the cards that are on screen. Each is named from its number on. */
export function getJobCards(page: Page): Locator {
  return page.getByRole('button', { name: /^#(\d+|—) / });
}

export function getColumnChip(page: Page, statusName: string, jobCount: number): Locator {
  return page.getByRole('tab', { name: `${statusName}, ${jobCount}`, exact: true });
}

export async function searchJobs(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
}

export async function selectFilter(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Filter');
  await pressRow(page, title);
}

export async function pressAndHold(card: Locator): Promise<void> {
  await card.click({ delay: 800 });
}

/** Presses an item of the menu in the toolbar of an open job. */
export async function selectJobAction(page: Page, title: string): Promise<void> {
  await pressButton(page, 'More');
  await pressRow(page, title);
}

/** Saves the job form and waits for the job's Overview. */
export async function saveJob(page: Page): Promise<void> {
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Print PDF')).toBeVisible();
}

/** Creates a job and a new customer from the board, and ends on the job's Overview. */
export async function createJobOnScreen(page: Page, customerName: string): Promise<void> {
  await pressButton(page, 'New job');
  await getTextField(page, 'Customer').fill(customerName);
  await saveJob(page);
}

/** Fills the text fields of an open job, by label, and saves. */
export async function editJob(page: Page, values: Record<string, string>): Promise<void> {
  await selectJobAction(page, 'Edit');
  for (const [label, value] of Object.entries(values)) await getTextField(page, label).fill(value);
  await saveJob(page);
}

/** Creates jobs through the API, for "Site 1" onwards. Returns their ids. */
export async function createJobs(company: Company, jobCount: number): Promise<string[]> {
  const jobIds: string[] = [];
  for (let index = 1; index <= jobCount; index++) {
    jobIds.push(await company.createJob(`Site ${index}`));
  }
  return jobIds;
}

export async function findStatusId(company: Company, name: string): Promise<string | undefined> {
  const { status: statuses } = await company.pullRecords();
  return statuses.find((status) => status.name === name)?.id;
}

export async function deleteJobElsewhere(company: Company, jobId: string): Promise<void> {
  await company.saveRecord('job', { deletedAt: new Date().toISOString() }, jobId);
}

/**
 * Creates a job with one material offline while a teammate takes the last free slot, reconnects,
 * and ends on the Subscription screen that the refusal opens. Returns the teammate's job id.
 */
export async function exceedLimitOffline(page: Page, company: Company): Promise<string> {
  await waitUntilSynced(page);
  await setOffline(page, true);
  await createJobOnScreen(page, 'Lindqvist Residence');
  await addMaterial(page, { name: 'Mixer cartridge', quantity: '2', price: '18.50' });
  await pressButton(page, 'Back');
  const jobId = await company.createJob('Harbour Dental');
  await setOffline(page, false);
  await expect(page.getByRole('heading', { name: 'Subscription' })).toBeVisible();
  return jobId;
}
