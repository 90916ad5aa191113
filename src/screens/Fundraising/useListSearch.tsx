import {useState} from 'react';
import {SearchField} from '../../components/form/TextField';
import {useSearchResults} from '../../hooks/useSearchResults';

const MIN_SEARCHABLE_ITEM_COUNT = 9;
const NO_ITEMS: never[] = [];

/** `searchField` is null while the list is short. Items are not indexed until the user types. */
export function useListSearch<Item>(
  items: Item[] = NO_ITEMS,
  getSearchText: (item: Item) => string,
  label: string,
) {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  const results = useSearchResults(isSearching ? items : NO_ITEMS, searchText, getSearchText);
  const hasField = isSearching || items.length >= MIN_SEARCHABLE_ITEM_COUNT;
  return {
    matches: isSearching ? results : items,
    isSearching,
    searchText,
    searchField: hasField ? <SearchField label={label} value={searchText} onChange={setSearchText} /> : null,
  };
}
