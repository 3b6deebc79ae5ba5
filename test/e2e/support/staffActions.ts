import { expect, type Page } from '@playwright/test';

/** Gives a reason in the open staff action sheet, confirms, and waits for the sheet to close. */
export async function confirmStaffAction(page: Page, confirmLabel: string, reason = 'Checked by phone') {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox', { name: /^(Reason|Your reply)/ }).fill(reason);
  await sheet.getByRole('button', { name: confirmLabel, exact: true }).click();
  await expect(sheet).toBeHidden();
}

/** Starts on the Staff screen. With one city, the driver is given that city. */
export async function appointDriver(page: Page, email: string) {
  await page.getByRole('button', { name: 'Add staff' }).click();
  await page.getByRole('dialog').getByLabel('Email').fill(email);
  await confirmStaffAction(page, 'Add to staff', 'New starter');
}

/** Starts on the Business details screen. */
export async function saveBusinessDetails(page: Page, abn = '51 824 753 556') {
  await page.getByRole('textbox', { name: 'Seller' }).fill('Brimful Pty Ltd');
  await page.getByRole('textbox', { name: 'ABN' }).fill(abn);
  await page.getByRole('textbox', { name: 'Support email' }).fill('help@example.test');
  await page.getByRole('textbox', { name: 'Fuel brand' }).fill('Southern Cross');
  await page.getByRole('button', { name: 'Save details' }).click();
}
