import {
  REGISTRATION_PAGE_SIZE,
  type RegistrationCount,
  type RegistrationFilter,
  type RegistrationIndexEntry,
  type RegistrationPage,
} from './api/registrations';
import {sumBy} from './collections';
import {matchesSearchTerms, splitSearchTerms} from './text';

function matchesStatusAndTier(
  row: Pick<RegistrationCount, 'status' | 'tierId'>,
  {status, tierId}: RegistrationFilter,
): boolean {
  return (!status || row.status === status) && (!tierId || row.tierId === tierId);
}

export function sumRegistrationCounts(
  counts: readonly RegistrationCount[],
  filter: RegistrationFilter,
): number {
  return sumBy(counts, row => (matchesStatusAndTier(row, filter) ? row.count : 0));
}

/** `rows` holds more than one page's worth when another page follows. */
export function buildRegistrationPage(
  rows: RegistrationPage['items'],
  counts: RegistrationCount[],
): RegistrationPage {
  const items = rows.slice(0, REGISTRATION_PAGE_SIZE);
  return {items, counts, nextCursor: rows.length > items.length ? items.at(-1)?.id : undefined};
}

/** Computes from the downloaded index the first page that the server returns for `filter`. */
export function searchRegistrationIndex(
  entries: readonly RegistrationIndexEntry[],
  filter: RegistrationFilter,
): RegistrationPage {
  const terms = splitSearchTerms(filter.search ?? '');
  const matches = entries.filter(entry => matchesSearchTerms(entry.searchText, terms));
  const counts: RegistrationCount[] = [];
  for (const {status, tierId, tierName} of matches) {
    const row = counts.find(count => count.status === status && count.tierId === tierId);
    if (row) {
      row.count++;
    } else {
      counts.push({status, tierId, tierName, count: 1});
    }
  }
  return buildRegistrationPage(
    matches.filter(entry => matchesStatusAndTier(entry, filter)),
    counts,
  );
}
