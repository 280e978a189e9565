import { rankNames } from './text/rankNames';

type SortOptions<Item> = {
  getValue?: (item: Item) => number;
  getName: (item: Item) => string;
  locale: string;
};

/** Returns `items` in ascending order of value, and items of equal value in order of name. */
export function sortItems<Item>(
  items: readonly Item[],
  { getValue = () => 0, getName, locale }: SortOptions<Item>,
): Item[] {
  const rankByName = rankNames(items.map(getName), locale);
  return items
    .map((item) => ({ item, value: getValue(item), rank: rankByName.get(getName(item))! }))
    .sort((first, second) => first.value - second.value || first.rank - second.rank)
    .map(({ item }) => item);
}
