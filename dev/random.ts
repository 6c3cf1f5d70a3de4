import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** From 0 up to, but not including, 1. */
  fraction: () => number;
  between: (lowest: number, highest: number) => number;
  oneOf: <Item>(items: readonly Item[]) => Item;
  /** Distinct items, the early ones more often, as with the popularity of real topics. */
  skewedSample: <Item>(items: readonly Item[], count: number) => Item[];
}

/** The same seed gives the same demo data and the same benchmark inputs. */
export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const between = (lowest: number, highest: number): number =>
    uniformInt(generator, lowest, highest);
  const fraction = (): number => between(0, 999_999) / 1_000_000;

  return {
    fraction,
    between,
    oneOf: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
    skewedSample: (items, count) =>
      items
        .map((item, rank) => ({ item, draw: fraction() ** (rank + 1) }))
        .sort((first, second) => second.draw - first.draw)
        .slice(0, count)
        .map(({ item }) => item),
  };
}
