import {matchesSearchTerms, normalizeSearchText, splitSearchTerms} from '../text';
import type {IndexedSession} from './programIndex';

interface SessionFilter {
  query: string;
  trackId: string | null;
  roomId: string | null;
}

interface SearchText {
  /** The title and the speakers' names. */
  heading: string;
  /** `heading` followed by the track, the room and the description. */
  fullText: string;
}

/** Latin, Greek and Cyrillic only, so that in a script without spaces every character starts a word. */
const WORD_CHARACTER_PATTERN = /[a-z\d\u0370-\u04ff]/;

const searchTexts = new WeakMap<IndexedSession, SearchText>();

function buildSearchText({title, description, speakers, track, room}: IndexedSession): SearchText {
  const heading = normalizeSearchText([title, ...speakers.map(speaker => speaker.name)].join('\n'));
  return {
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

function hasWordPrefix(text: string, term: string): boolean {
  let index = text.indexOf(term);
  while (index > 0 && WORD_CHARACTER_PATTERN.test(text.charAt(index - 1))) {
    index = text.indexOf(term, index + 1);
  }
  return index >= 0;
}

/** 0 when all `terms` start words of the heading, 1 when they start words anywhere, 2 when one is inside a word. */
function getMatchRank({heading, fullText}: SearchText, terms: readonly string[]): number {
  const rank = [heading, fullText].findIndex(text => terms.every(term => hasWordPrefix(text, term)));
  return rank < 0 ? 2 : rank;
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
