import FuzzySearch from 'fuzzy-search';

interface SearchableText {
  /** Short text, matched loosely: the query's letters in order. */
  title: string;
  /** Long text, matched literally, because nearly any letters occur in it in order. */
  body: string;
}

/** Returns the items that match every word of `query`, in their original order. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => SearchableText,
): Item[] {
  let entries = items.map((item) => ({ item, ...getText(item) }));
  for (const word of query.toLowerCase().split(/\s+/).filter(Boolean)) {
    const titleMatches = new Set(new FuzzySearch(entries, ['title']).search(word));
    entries = entries.filter((entry) => titleMatches.has(entry) || entry.body.toLowerCase().includes(word));
  }
  return entries.map(({ item }) => item);
}
