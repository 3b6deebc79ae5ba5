import { expect, type Page } from '@playwright/test';

import { TEST_CARDS, type CardBehaviour } from '@/dev/testCards';

export function getPlaceOrderButton(page: Page) {
  return page.getByRole('button', { name: /^Place order/ });
}

/** The summary at the top of Order Detail. */
export function getOrderStatus(page: Page) {
  return page.getByRole('status', { name: 'Order status' });
}

/** Screens lower in the stack stay in the DOM, so a plain text query can match more than once. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function selectOption(page: Page, fieldLabel: string, optionLabel: string) {
  await page.getByRole('button', { name: `${fieldLabel},` }).click();
  await page.getByPlaceholder('Search', { exact: true }).fill(optionLabel);
  await page.getByRole('dialog').getByText(optionLabel, { exact: true }).click();
}

/** Fills in and saves the open Add Car form. */
export async function saveNewCar(page: Page, plate: string) {
  await selectOption(page, 'Make', 'Toyota');
  await selectOption(page, 'Model', 'HiLux');
  await selectOption(page, 'Year', '2021');
  await page.getByRole('textbox', { name: 'Colour' }).fill('White');
  await page.getByRole('textbox', { name: 'Number plate' }).fill(plate);
  await page.getByRole('radio', { name: 'Premium 98' }).click();
  await page.getByRole('button', { name: 'Save car' }).click();
}

/** Picks a car park and a bay from Order Fuel, for a car that has no saved spot. */
export async function chooseLocation(page: Page, carParkName: string) {
  await page.getByRole('button', { name: 'Choose location' }).click();
  await page.getByRole('radio', { name: carParkName }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Level' }).fill('B2');
  await page.getByRole('textbox', { name: 'Bay' }).fill('14');
  await page.getByRole('button', { name: 'Use this spot' }).click();
}

export async function chooseWindow(page: Page, dayLabel: string, windowLabel: string) {
  await page.getByRole('radiogroup', { name: dayLabel }).getByRole('radio', { name: windowLabel }).click();
}

export async function chooseLitres(page: Page, presetLitres: number) {
  await page.getByRole('radio', { name: 'Set litres' }).click();
  await page.getByRole('radio', { name: `${presetLitres} L` }).click();
}

export async function enterCard(page: Page, behaviour: CardBehaviour = 'approves') {
  await page.getByRole('button', { name: 'Add a card' }).click();
  await page
    .getByRole('textbox', { name: 'Card number' })
    .fill(TEST_CARDS.find((card) => card.behaviour === behaviour)!.number);
  await page.getByRole('button', { name: 'Save card' }).click();
}

export async function submitOrder(page: Page) {
  await getPlaceOrderButton(page).click();
  await expect(getOrderStatus(page)).toContainText('Scheduled');
}
