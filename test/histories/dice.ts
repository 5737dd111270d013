import { seededRandom } from '../../dev/simulation/random';

export function createDice(seed: number) {
  const random = seededRandom(seed);
  const below = (limit: number) => Math.floor(random() * limit);
  let idCount = 0;
  return {
    below,
    pick: <Item>(items: readonly Item[]): Item | undefined => items[below(items.length)],
    newId: () => `${String((idCount += 1)).padStart(8, '0')}-0000-4000-8000-000000000000`,
  };
}

export type Dice = ReturnType<typeof createDice>;
