import type {StaffTicket} from '../api/checkIns';
import {normalizeCode} from '../codes';
import {matchesSearchTerms, splitSearchTerms} from '../text';

const MAX_RESULT_COUNT = 50;
const MIN_CODE_PREFIX_LENGTH = 4;
/** The share of a name's letters that a kiosk query must exceed. */
const KIOSK_NAME_COVERAGE = 0.6;

/** A ticket with its search text, which is built on first use. */
export interface TicketSearchEntry {
  ticket: StaffTicket;
  searchText?: string;
}

/** Returns ` holder words | buyer words `, normalized. */
export function getSearchText(entry: TicketSearchEntry): string {
  entry.searchText ??= ` ${splitSearchTerms(`${entry.ticket.holderName} | ${entry.ticket.buyerName ?? ''}`).join(' ')} `;
  return entry.searchText;
}

/** Finds tickets by holder, buyer or code. Codes and whole words rank first, then word starts, then the rest. */
export function searchTickets(
  entries: Iterable<TicketSearchEntry>,
  query: string,
): {tickets: StaffTicket[]; matchCount: number} {
  const terms = splitSearchTerms(query);
  const wordStarts = terms.map(term => ` ${term}`);
  const wholeWords = terms.map(term => ` ${term} `);
  const codePrefix = normalizeCode(query);
  const matchesByRank: [TicketSearchEntry[], TicketSearchEntry[], TicketSearchEntry[]] = [[], [], []];
  const getRank = (searchText: string) => {
    if (!matchesSearchTerms(searchText, wordStarts)) {
      return 2;
    }
    return matchesSearchTerms(searchText, wholeWords) ? 0 : 1;
  };
  let matchCount = 0;
  for (const entry of terms.length > 0 ? entries : []) {
    const searchText = getSearchText(entry);
    const matchesCode =
      codePrefix.length >= MIN_CODE_PREFIX_LENGTH && entry.ticket.code.startsWith(codePrefix);
    if (matchesCode || matchesSearchTerms(searchText, terms)) {
      const matches = matchesByRank[matchesCode ? 0 : getRank(searchText)];
      matchCount++;
      if (matches.length < MAX_RESULT_COUNT) {
        matches.push(entry);
      }
    }
  }
  const getSortKey = (entry: TicketSearchEntry) => getSearchText(entry) + entry.ticket.code;
  const tickets = matchesByRank
    .flatMap(matches => matches.sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1)))
    .slice(0, MAX_RESULT_COUNT)
    .map(({ticket}) => ticket);
  return {tickets, matchCount};
}

/** True when each term starts a different word, and together they are most of the name and more than one word of it. */
function coversName(terms: readonly string[], entry: TicketSearchEntry): boolean {
  const searchText = getSearchText(entry);
  const words = searchText.slice(1, searchText.lastIndexOf(' | ')).split(' ');
  const nameLetters = words.join('');
  const typedLetters = terms.join('');
  if (typedLetters === nameLetters) {
    return true;
  }
  if (
    terms.length < Math.min(2, words.length) ||
    typedLetters.length <= KIOSK_NAME_COVERAGE * nameLetters.length
  ) {
    return false;
  }
  return [...terms]
    .sort((left, right) => right.length - left.length)
    .every(term => {
      const wordIndex = words.findIndex(word => word.startsWith(term));
      return wordIndex >= 0 && words.splice(wordIndex, 1);
    });
}

/** The search for guests: by most of the holder's name only, so that the list cannot be browsed. */
export function searchKioskTickets(entries: Iterable<TicketSearchEntry>, query: string): StaffTicket[] {
  const terms = splitSearchTerms(query);
  const typedLetters = Array.from(terms.join(''));
  const tickets: StaffTicket[] = [];
  for (const entry of terms.length > 0 ? entries : []) {
    const {ticket} = entry;
    if (
      ticket.status !== 'void' &&
      matchesSearchTerms(getSearchText(entry), typedLetters) &&
      coversName(terms, entry)
    ) {
      tickets.push(ticket);
    }
  }
  return tickets.sort((left, right) => (left.id < right.id ? -1 : 1));
}
