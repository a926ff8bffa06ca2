import { createHash } from 'node:crypto';

/** Returns a number from `min` up to `max`. */
export type RandomSource = (min: number, max: number) => number;

/** The same `seed` gives the same sequence. */
export function createRandomSource(seed: string): RandomSource {
  let callCount = 0;
  return (min, max) => {
    callCount += 1;
    const fraction = createHash('sha256').update(`${seed}:${callCount}`).digest().readUInt32BE() / 2 ** 32;
    return min + fraction * (max - min);
  };
}

export function pickRandomItem<Item>(getRandom: RandomSource, items: readonly Item[]): Item {
  return items[Math.floor(getRandom(0, items.length))] as Item;
}
