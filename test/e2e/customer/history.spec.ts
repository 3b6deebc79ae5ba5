import { readFile } from 'node:fs/promises';

import chunk from 'lodash/chunk';
import range from 'lodash/range';

import { HOUR_MS } from '@/domain/time';
import { createScenario, deliverOrder } from '@/test/support/fixtures';

import { expect, test } from '../support/test';

/** Stores one older copy of `order` per index, with the plate OLD<index>. */
async function storePastOrders(backend, order, indexes: number[]) {
  for (const batchIndexes of chunk(indexes, 400)) {
    const batch = backend.db.batch();
    for (const index of batchIndexes) {
      const id = `past-${index}`;
      batch.set(backend.db.doc(`orders/${id}`), {
        ...order,
        id,
        car: { ...order.car, plate: `OLD${index}` },
        createdAt: order.createdAt - index * HOUR_MS,
      });
    }
    await batch.commit();
  }
}

/** Runs in the page. Keeps the text of every Firestore listen stream in `window.listenStreams`. */
function recordListenStreams() {
  const originalFetch = window.fetch;
  window.listenStreams = [];
  window.fetch = async (...fetchArguments) => {
    const response = await originalFetch(...fetchArguments);
    if (response.url.includes('/Listen/channel')) {
      const chunks = [];
      window.listenStreams.push(chunks);
      const sink = new WritableStream({ write: (text) => void chunks.push(text) });
      response
        .clone()
        .body.pipeThrough(new TextDecoderStream())
        .pipeTo(sink)
        .catch(() => {});
    }
    return response;
  };
}

/** Opens Home, Orders and Spending, and counts the distinct documents that Firestore sent. */
async function countDocumentsRead(openApp, customer) {
  const page = await openApp({ user: customer, path: 'about:blank' });
  await page.addInitScript(recordListenStreams);
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Reorder' })).toHaveCount(3);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByRole('button', { name: 'OLD5 ·' })).toBeVisible();
  await page.getByRole('button', { name: 'Spending' }).click();
  await expect(page.getByRole('button', { name: 'Export CSV' })).toBeVisible();

  const streamText = await page.evaluate(() => window.listenStreams.flat().join(''));
  await page.close();
  return new Set(streamText.match(/\/documents\/[^"]+/g)).size;
}

test('Home, Orders and Spending read as many documents with 2,000 past orders as with 50', async ({
  backend,
  openApp,
}) => {
  const scenario = await createScenario(backend);
  const order = await deliverOrder(scenario);
  await storePastOrders(backend, order, range(1, 50));
  const smallHistoryCount = await countDocumentsRead(openApp, scenario.customer);

  await storePastOrders(backend, order, range(50, 2000));

  expect(smallHistoryCount).toBeGreaterThan(20);
  expect(await countDocumentsRead(openApp, scenario.customer)).toBe(smallHistoryCount);
});

test('scrolling Orders loads older pages', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  await storePastOrders(backend, await deliverOrder(scenario), range(1, 45));
  const page = await openApp({ user: scenario.customer, path: '/orders' });
  await page.getByRole('button', { name: 'OLD1 ·' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByRole('button', { name: 'OLD44' }).count()).toBe(1);
  }).toPass({ intervals: [200] });
});

test('Spending totals the year’s fills and exports them as CSV', async ({ backend, openApp }) => {
  const scenario = await createScenario(backend);
  await deliverOrder(scenario);
  const page = await openApp({ user: scenario.customer, path: '/spending' });
  await expect(page.getByRole('group', { name: 'Spent' })).toContainText('$87.07');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export CSV for BRM123' }).click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('87.07');
});
