import {matchesSearchTerms, normalizeSearchText, splitSearchTerms} from '../text';
import type {IndexedSession} from './programIndex';

export interface SessionFilter {
  query: string;
  trackId: string | null;
  roomId: string | null;
}

interface SearchText {
  title: string;
  /** `title` followed by the speakers' names. */
  heading: string;
  /** `heading` followed by the track, the room and the description. */
  fullText: string;
}

/** Latin, Greek and Cyrillic only, so that in a script without spaces every character starts a word. */
const WORD_CHARACTER_PATTERN = /[a-z\d\u0370-\u04ff]/;

/** Best first. Every term must be, or start, a word of `field`; a match inside a word ranks after these. */
const MATCH_LEVELS: readonly {field: keyof SearchText; isWholeWord: boolean}[] = [
  {field: 'title', isWholeWord: true},
  {field: 'heading', isWholeWord: true},
  {field: 'heading', isWholeWord: false},
  {field: 'fullText', isWholeWord: false},
];

const searchTexts = new WeakMap<IndexedSession, SearchText>();

function buildSearchText({title, description, speakers, track, room}: IndexedSession): SearchText {
  const heading = normalizeSearchText([title, ...speakers.map(speaker => speaker.name)].join('\n'));
  return {
    title: normalizeSearchText(title),
    heading,
    fullText: `${heading}\n${normalizeSearchText([track?.name, room?.name, description].join('\n'))}`,
  };
}

/** Computed once for each session; call it ahead of a search to make the first keystroke as quick as the rest. */
export function getSearchText(session: IndexedSession): SearchText {
  const text = searchTexts.get(session) ?? buildSearchText(session);
  searchTexts.set(session, text);
  return text;
}

function hasWord(text: string, term: string, isWholeWord: boolean): boolean {
  const isBoundary = (index: number) => !WORD_CHARACTER_PATTERN.test(text.charAt(index));
  let index = text.indexOf(term);
  while (index >= 0 && !(isBoundary(index - 1) && (!isWholeWord || isBoundary(index + term.length)))) {
    index = text.indexOf(term, index + 1);
  }
  return index >= 0;
}

function getMatchRank(searchText: SearchText, terms: readonly string[]): number {
  const rank = MATCH_LEVELS.findIndex(({field, isWholeWord}) =>
    terms.every(term => hasWord(searchText[field], term, isWholeWord)),
  );
  return rank < 0 ? MATCH_LEVELS.length : rank;
}

/** The best matches of `query` come first. Sessions that match equally well keep their order. */
export function filterSessions(
  sessions: readonly IndexedSession[],
  {query, trackId, roomId}: SessionFilter,
): IndexedSession[] {
  const terms = splitSearchTerms(query);
  const candidates = sessions.filter(
    session => (!trackId || session.trackId === trackId) && (!roomId || session.roomId === roomId),
  );
  return terms.length === 0
    ? candidates
    : candidates
        .filter(session => matchesSearchTerms(getSearchText(session).fullText, terms))
        .map(session => ({session, rank: getMatchRank(getSearchText(session), terms)}))
        .sort((left, right) => left.rank - right.rank)
        .map(({session}) => session);
}
