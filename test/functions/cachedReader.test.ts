import { createCachedReader } from '@/functions/src/core/cachedReader';
import { setUpBackend } from '@/test/support/backend';

const backend = setUpBackend();
let decode;
let reference;
let readValues;

beforeEach(async () => {
  decode = jest.fn((data) => data.value);
  reference = backend.db.doc('examples/first');
  const readCachedValues = createCachedReader(decode);
  readValues = () => readCachedValues(backend.db, [reference]);
  await reference.set({ value: 1 });
  await readValues();
});

test('decodes an unchanged document once', async () => {
  expect(await readValues()).toEqual([1]);
  expect(decode).toHaveBeenCalledTimes(1);
});

test('returns a change at the next read', async () => {
  await reference.set({ value: 2 });
  expect(await readValues()).toEqual([2]);
});

test('leaves out a deleted document', async () => {
  await reference.delete();
  expect(await readValues()).toEqual([]);
});
