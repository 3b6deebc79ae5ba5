/** Returns a number in [0, 1). */
export type Random = () => number;

/** Creates a Mulberry32 generator, because `Math.random` cannot be seeded. */
export function createRandom(seed: number): Random {
  const state = { value: seed | 0 };
  return () => {
    state.value = (state.value + 0x6d2b79f5) | 0;
    let bits = Math.imul(state.value ^ (state.value >>> 15), state.value | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Returns an integer from `minimum` to `maximum`, both inclusive. */
export function sampleInteger(random: Random, minimum: number, maximum: number): number {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}

export function sampleItem<Item>(random: Random, items: readonly Item[]): Item {
  const item = items[sampleInteger(random, 0, items.length - 1)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}
