import {matchesSearchTerms, normalizeSearchText, splitSearchTerms} from '../../domain/text';

export interface SearchableRow {
  id: string;
  text: string;
}

/** Matches by the same rules as the app's own searches. Returns null when `query` has no terms. */
export async function findMatchingIds(
  query: string | undefined,
  listRows: () => Promise<SearchableRow[]>,
): Promise<string[] | null> {
  const terms = splitSearchTerms(query ?? '');
  return terms.length > 0
    ? (await listRows())
        .filter(({text}) => matchesSearchTerms(normalizeSearchText(text), terms))
        .map(({id}) => id)
    : null;
}
