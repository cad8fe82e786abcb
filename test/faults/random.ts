import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** The same `seed` gives the same sequence. Concurrent tasks each take their own generator. */
export function createRandom(seed: string) {
  let counter = 0;
  const nextInteger = (limit: number) =>
    createHash('sha256').update(`${seed}:${counter++}`).digest().readUInt32BE() % limit;
  return { nextInteger, pickItem: <Item>(items: Item[]) => items[nextInteger(items.length)] };
}
