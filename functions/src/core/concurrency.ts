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
