import {useMemo, useState} from 'react';
import {matchesSearchTerms, normalizeSearchText, splitSearchTerms} from '../../../domain/text';
import {SearchField} from '../../components/form/TextField';

const MIN_SEARCHABLE_ITEM_COUNT = 9;

/** Filters `items` by the text of `fieldNames`, a constant. `searchField` is null while the list is short. */
export function useListSearch<Item>(
  items: readonly Item[] | undefined,
  fieldNames: readonly (keyof Item)[],
  label: string,
) {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  const searchIndex = useMemo(
    () =>
      isSearching
        ? items?.map(item => normalizeSearchText(fieldNames.map(name => item[name]).join(' ')))
        : undefined,
    [items, fieldNames, isSearching],
  );
  const matches = useMemo(() => {
    const terms = splitSearchTerms(searchText);
    return items?.filter((_, index) => matchesSearchTerms(searchIndex?.[index] ?? '', terms)) ?? [];
  }, [items, searchIndex, searchText]);
  const hasField = isSearching || (items?.length ?? 0) >= MIN_SEARCHABLE_ITEM_COUNT;
  return {
    matches,
    isSearching,
    searchField: hasField ? <SearchField label={label} value={searchText} onChange={setSearchText} /> : null,
  };
}
