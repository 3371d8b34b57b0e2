import { roundTo } from '@dohani/domain';
import seedrandom from 'seedrandom';

/** Random choices that are the same for the same seed. */
export function chanceFrom(seed: string) {
  const random = seedrandom(seed);
  return {
    odds: (probability: number) => random() < probability,
    between: (min: number, max: number, places = 0) =>
      roundTo(min + random() * (max - min), places),
    pick<Item>(items: readonly Item[]): Item {
      const item = items[Math.floor(random() * items.length)];
      if (item === undefined) throw new Error('There is nothing to pick from.');
      return item;
    },
  };
}

export type Chance = ReturnType<typeof chanceFrom>;
