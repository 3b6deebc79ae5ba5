import chunk from 'lodash/chunk';

const CONCURRENCY = 10;

/** Like `Promise.all(items.map(task))`, with at most `CONCURRENCY` tasks in flight. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  task: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunk(items, CONCURRENCY)) {
    results.push(...(await Promise.all(batch.map((item) => task(item)))));
  }
  return results;
}

/** Runs `task` for every item even if some fail, then rejects with the first error. */
export async function runForEach<Item>(items: Item[], task: (item: Item) => Promise<unknown>): Promise<void> {
  const errors: unknown[] = [];
  await mapInBatches(items, (item) => task(item).catch((error: unknown) => errors.push(error)));
  if (errors.length > 0) throw errors[0];
}
