import { expect, type Locator, type Page } from '@playwright/test';

import {
  getButton,
  getText,
  getTextField,
  openTab,
  pickValue,
  pressButton,
  selectOption,
} from './actions';
import type { Company } from './api';

interface TimeInput {
  /** `HH:mm`. */
  start: string;
  end: string;
  /** `YYYY-MM-DD`. */
  date?: string;
  employee?: string;
  note?: string;
}

interface MaterialInput {
  name: string;
  quantity: string;
  price: string;
  unit?: string;
}

/** Presses `buttonName` in the open sheet and waits until the sheet has gone. */
export async function saveSheet(page: Page, buttonName = 'Save'): Promise<void> {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

/** The total at the top of the Materials, Time or Trips tab. */
export function getTabTotal(page: Page): Locator {
  return page.getByTestId('tab-total').and(page.locator(':not([aria-hidden=true] *)'));
}

/** Opens the Time Entry sheet from any tab of Job Detail and fills it in, without saving. */
export async function fillTimeSheet(page: Page, input: TimeInput): Promise<void> {
  await openTab(page, 'Time');
  await pressButton(page, 'Log time');
  if (input.employee) await selectOption(page, 'Employee', input.employee);
  if (input.date) await pickValue(page, 'Date', input.date);
  await pickValue(page, 'Start', input.start);
  await pickValue(page, 'End', input.end);
  if (input.note) await getTextField(page, 'Note').fill(input.note);
}

export async function logTime(page: Page, input: TimeInput): Promise<void> {
  await fillTimeSheet(page, input);
  await saveSheet(page);
}

/** Opens the material sheet from any tab of Job Detail and fills it in, without saving. */
async function fillMaterialSheet(page: Page, input: MaterialInput): Promise<void> {
  await openTab(page, 'Materials');
  await pressButton(page, 'Add material');
  await getTextField(page, 'Name').fill(input.name);
  await getTextField(page, 'Quantity').fill(input.quantity);
  if (input.unit) await getTextField(page, 'Unit').fill(input.unit);
  await getTextField(page, /^Unit price/).fill(input.price);
}

export async function addMaterial(page: Page, input: MaterialInput): Promise<void> {
  await fillMaterialSheet(page, input);
  await saveSheet(page);
}

/** Adds a task on the Tasks tab with the Return key. */
export async function addTask(page: Page, title: string): Promise<void> {
  await getTextField(page, 'New task').fill(title);
  await page.keyboard.press('Enter');
}

/** Adds a dated note on the Notes tab. */
export async function addNote(page: Page, text: string): Promise<void> {
  await pressButton(page, 'Add note');
  await getTextField(page, 'Note').fill(text);
  await saveSheet(page);
  await expect(getText(page, text)).toBeVisible();
}

/** Drags the row titled `title` of an `OrderedList` onto the row titled `targetTitle`. */
export async function dragRow(page: Page, title: string, targetTitle: string): Promise<void> {
  const handle = getButton(page, `Move ${title}`);
  const target = (await getButton(page, `Move ${targetTitle}`).boundingBox())!;
  const restingWidth = (await handle.boundingBox())!.width;
  await handle.hover();
  await page.mouse.down();
  // The row grows once the hold has started the drag.
  await expect.poll(async () => (await handle.boundingBox())!.width).toBeGreaterThan(restingWidth);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
}

/** Makes every write to the device's storage fail as on a full disk, or work again. */
export async function setStorageFull(page: Page, isFull: boolean): Promise<void> {
  await page.evaluate((shouldFail) => {
    const store = IDBObjectStore.prototype as IDBObjectStore & {
      originalPut?: IDBObjectStore['put'];
    };
    store.originalPut ??= store.put;
    store.put = shouldFail
      ? () => {
          throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
        }
      : store.originalPut;
  }, isFull);
}

/** Creates a vehicle that counts miles, through the API. Returns its id. */
export function createVehicle(company: Company, name = 'Transit van'): Promise<string> {
  return company.saveRecord('vehicle', { name, odometerUnit: 'mi' });
}

export async function pullTimeEntries(company: Company) {
  return (await company.pullRecords()).timeEntry ?? [];
}

/** Starts the timer of the company's user through the API, `elapsedMs` ago. */
export async function createRunningTimer(company: Company, jobId: string, elapsedMs = 0) {
  const start = new Date(Date.now() - elapsedMs).toISOString();
  const { memberId } = company;
  await company.saveRecord('timeEntry', { jobId, memberId, date: start.slice(0, 10), start });
}

/** Gives the owner, through the API, a running timer, an open trip and an assigned job. */
export async function createOpenWork(company: Company): Promise<void> {
  const { memberId } = company;
  const jobId = await company.createJob('Alder Street Bakery', { assigneeId: memberId });
  await createRunningTimer(company, jobId);
  await company.saveRecord('trip', {
    jobId: await company.createJob('Harbour Dental'),
    vehicleId: await createVehicle(company),
    memberId,
    unit: 'mi',
    startOdometer: '1200',
    startAt: new Date().toISOString(),
  });
  await company.createJob('Maple Court Flats', {
    assigneeId: memberId,
    itemDetails: 'Booster pump',
  });
}
