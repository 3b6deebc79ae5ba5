import { expect, type Page } from '@playwright/test';

const PHOTO_PATH = 'assets/icon.png';

export async function openJob(page: Page, plate: string) {
  await page.getByRole('button', { name: plate }).click();
}

/** Taps Start and then Arrived on Job Detail, confirming an early start if asked. */
export async function arriveAtJob(page: Page) {
  const startEarlyButton = page.getByRole('button', { name: 'Start early' });
  const arrivedButton = page.getByRole('button', { name: /^Arrived( All|$)/ });

  await page.getByRole('button', { name: /^Start( All|$)/ }).click();
  await expect(startEarlyButton.or(arrivedButton)).toBeVisible();
  if (await startEarlyButton.isVisible()) await startEarlyButton.click();
  await arrivedButton.click();
}

/** In a browser, the camera is a file chooser. */
async function takePhoto(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Take fuel cap photo' }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'Retake photo' })).toBeEnabled();
}

/** Completes the job that Job Detail shows, through to the read-back. */
export async function completeJob(
  page: Page,
  {
    litres,
    meterReading = '12045.5',
    hasPhoto = false,
  }: { litres: string | number; meterReading?: string; hasPhoto?: boolean },
) {
  await page.getByRole('button', { name: 'Complete', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Plate and fuel match' }).click();
  await page.getByRole('textbox', { name: 'Litres pumped' }).fill(String(litres));
  await page.getByRole('textbox', { name: 'Meter reading' }).fill(meterReading);
  if (hasPhoto) await takePhoto(page);
  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: /^Confirm / }).click();
  await expect(page.getByRole('heading', { name: 'Complete the fill' })).toBeHidden();
}
