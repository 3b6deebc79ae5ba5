import { expect, type Page } from '@playwright/test';

import { FUEL_GRADE_LABELS } from '@/domain/model/fuel';

import { confirmStaffAction } from './staffActions';

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

/** `valuesByLabel` maps each text field's label to the text to enter. */
export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name }).fill(value);
  }
}

/** Submits a form that closes once it is saved. */
export async function submitForm(page: Page, buttonName: string) {
  await clickButton(page, buttonName);
  await expect(page.getByRole('button', { name: buttonName })).toBeHidden();
}

/** Submits the form of an existing record, which asks for a reason and closes once it is saved. */
export async function submitChanges(page: Page, buttonName: string) {
  await clickButton(page, buttonName);
  await confirmStaffAction(page, 'Save changes');
  await expect(page.getByRole('button', { name: buttonName })).toBeHidden();
}

export async function chooseTextFile(page: Page, buttonName: string, fileName: string, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** Fills in the open city form. `city` also names its time zone. */
export async function fillCity(page: Page, city: string, boundary: object) {
  await fillFields(page, { City: city, 'Or paste GeoJSON': JSON.stringify(boundary) });
  await page.getByRole('radio', { name: city }).click();
}

export function chooseCsv(page: Page, csv: string) {
  return chooseTextFile(page, 'Choose a CSV file', 'car-parks.csv', csv);
}

export async function importCsv(page: Page, csv: string) {
  await chooseCsv(page, csv);
  await clickButton(page, /^Import [\d,]+ car park/);
  await expect(page.getByRole('heading', { name: 'Import finished' })).toBeVisible();
}

export async function saveListPrices(page: Page, centsPerLitre: string) {
  for (const label of Object.values(FUEL_GRADE_LABELS)) {
    await fillFields(page, { [`${label} list price`]: centsPerLitre });
  }
  await submitForm(page, 'Save prices');
}
