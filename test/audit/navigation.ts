import { expect, type Page } from '@playwright/test';

import { submitEmailedCode } from '@/test/e2e/support/accountActions';
import { chooseCsv } from '@/test/e2e/support/setupActions';

import type { Step } from './screenCases';

const STABLE_FRAME_COUNT = 4;

/** Waits until the DOM has not changed for several frames. */
export function waitForStableDom(page: Page) {
  return page.evaluate(async (requiredFrameCount) => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (frameCount++ < requiredFrameCount) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

export async function waitUntilLoaded(page: Page) {
  await waitForStableDom(page);
  await expect(page.locator(':is([aria-label=Loading], [aria-busy=true]):visible')).toHaveCount(0);
  await waitForStableDom(page);
}

export function waitForFirstScreen(page: Page) {
  return expect(page.getByRole('heading').first()).toBeVisible();
}

export async function restartApp(page: Page) {
  await page.goto('/');
  await waitForFirstScreen(page);
}

/** Follows `path` as the browser's history buttons would, which is much quicker than reloading the app. */
export function followPath(page: Page, path: string) {
  return page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

export function performStep(page: Page, step: Step) {
  if ('csvToImport' in step) return chooseCsv(page, step.csvToImport);
  if ('codeRecipient' in step) return submitEmailedCode(page, step.codeRecipient);
  if ('fill' in step) return page.getByLabel(step.fill).filter({ visible: true }).last().fill(step.text);
  return page
    .getByRole(step.role ?? 'button', { name: step.click })
    .last()
    .click();
}
