import { createSearchKey } from './normalizeText';

type Searchable = { title: string; artist: string | null };

/** Records are immutable, so a key is computed once for each record and not for each keystroke. */
const searchKeyCache = new WeakMap<Searchable, string>();

function getSearchKey(item: Searchable): string {
  let searchKey = searchKeyCache.get(item);
  if (searchKey === undefined) {
    searchKey = createSearchKey(`${item.title} ${item.artist ?? ''}`);
    searchKeyCache.set(item, searchKey);
  }
  return searchKey;
}

/** Returns the items whose title and artist together contain every word of `searchText`. */
export function searchByText<Item extends Searchable>(items: Item[], searchText: string): Item[] {
  const searchKey = createSearchKey(searchText);
  if (searchKey === '') return items;

  const words = searchKey.split(' ');
  return items.filter((item) => words.every((word) => getSearchKey(item).includes(word)));
}
