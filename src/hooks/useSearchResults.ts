import {useMemo} from 'react';
import {matchesSearchTerms, normalizeSearchText, splitSearchTerms} from '../../domain/text';

/** Filters `items` by `query`. Their text is normalized once, as long as `getSearchText` keeps its identity. */
export function useSearchResults<Item>(
  items: Item[],
  query: string,
  getSearchText: (item: Item) => string,
): Item[] {
  const searchTexts = useMemo(
    () => items.map(item => normalizeSearchText(getSearchText(item))),
    [items, getSearchText],
  );
  return useMemo(() => {
    const terms = splitSearchTerms(query);
    return items.filter((_item, index) => matchesSearchTerms(searchTexts[index] ?? '', terms));
  }, [items, searchTexts, query]);
}
