import { expect, type Page } from '@playwright/test';

/** On the dispatch board, ticks each of `labels` (plates or car park names) and assigns them to the driver. */
export async function assignOnBoard(page: Page, labels: string[], driverName: string, presetReason?: string) {
  for (const name of labels) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('button', { name: /^(Assign|Reassign) \d+ order/ }).click();
  await page.getByRole('radio', { name: driverName }).click();
  if (presetReason) await page.getByRole('button', { name: presetReason }).click();
  await page.getByRole('button', { name: /^Assign to / }).click();
  await expect(page.getByRole('heading', { name: /^Who takes/ })).toBeHidden();
}
