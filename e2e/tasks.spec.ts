import type { Page } from '@playwright/test';

import {
  getText,
  getTextField,
  openJob,
  openTab,
  pressButton,
  setOffline,
} from './support/actions';
import type { Company } from './support/api';
import { expect, test as base } from './support/fixtures';
import { addTask, dragRow, saveSheet, setStorageFull } from './support/worklogActions';

const TITLES = ['Drain tank', 'Swap valve', 'Test pressure'];

/** `page` shows the Tasks tab of a job that has `TITLES`. */
const test = base.extend({
  page: async ({ company, openDevice }, provide) => {
    const jobId = await company.createJob();
    for (const [index, title] of TITLES.entries()) {
      await company.saveRecord('task', { jobId, title, order: (index + 1) * 1000 });
    }
    const page = await openDevice(company.user);
    await openJob(page);
    await openTab(page, 'Tasks');
    await expectTitles(page, TITLES);
    await provide(page);
  },
});

async function expectTitles(page: Page, expectedTitles: string[]): Promise<void> {
  await expect(page.getByRole('button', { name: /^Edit / })).toHaveText(expectedTitles);
}

async function pullOrders(company: Company) {
  const { task: tasks } = await company.pullRecords();
  return Object.fromEntries(tasks.map(({ title, order }) => [title, order]));
}

test('tasks are added one after another without leaving the field', async ({ page }) => {
  await setOffline(page, true);

  await getTextField(page, 'New task').click();
  await page.keyboard.type('Refill\nClean up\n');

  await expectTitles(page, [...TITLES, 'Refill', 'Clean up']);
});

test('completing a task counts it as done', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Swap valve' }).click();

  await expect(page.getByRole('checkbox', { name: 'Swap valve' })).toBeChecked();
  await expect(getText(page, '1 of 3 tasks done')).toBeVisible();
});

test('a task is renamed in its sheet', async ({ page }) => {
  await pressButton(page, 'Edit Swap valve');
  await getTextField(page, 'Task').fill('Swap relief valve');
  await saveSheet(page);

  await expectTitles(page, ['Drain tank', 'Swap relief valve', 'Test pressure']);
});

test('dragging a task reorders the list and writes one record', async ({ page, company }) => {
  await dragRow(page, 'Drain tank', 'Test pressure');

  await expectTitles(page, ['Swap valve', 'Test pressure', 'Drain tank']);
  await expect
    .poll(() => pullOrders(company))
    .toEqual({ 'Swap valve': 2000, 'Test pressure': 3000, 'Drain tank': 4024 });
});

test('the handle’s menu moves a task without a drag', async ({ page }) => {
  await page.getByRole('button', { name: 'Move Test pressure' }).press('Enter');
  await pressButton(page, 'Move up');

  await expectTitles(page, ['Drain tank', 'Test pressure', 'Swap valve']);
});

test('Undo restores a deleted task at its index', async ({ page }) => {
  await pressButton(page, 'Edit Swap valve');
  await saveSheet(page, 'Delete');
  await expectTitles(page, ['Drain tank', 'Test pressure']);

  await pressButton(page, 'Undo');

  await expectTitles(page, TITLES);
});

test('a task that cannot be stored returns to the field', async ({ page }) => {
  await setStorageFull(page, true);

  await addTask(page, 'Refill');

  await expect(getText(page, /free storage/)).toBeVisible();
  await expect(getTextField(page, 'New task')).toHaveValue('Refill');
});

test('leaving the job with a typed task asks first', async ({ page }) => {
  await getTextField(page, 'New task').fill('Refill');
  await openTab(page, 'Overview');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(page.getByRole('tab', { name: 'Jobs' })).toBeVisible();
});

test('a task added to a long list scrolls into view', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 400 });

  await addTask(page, 'Tidy up');

  await expect(getText(page, 'Tidy up')).toBeInViewport({ ratio: 1 });
});
