import { expect, type Locator, type Page } from '@playwright/test';

import { getTextField, openTab, pickValue, pressButton, selectOption } from './actions';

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
export async function fillMaterialSheet(page: Page, input: MaterialInput): Promise<void> {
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
