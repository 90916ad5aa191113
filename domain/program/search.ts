import {matchesSearchTerms, normalizeSearchText, splitSearchTerms} from '../text';
import type {IndexedSession} from './programIndex';

interface SessionFilter {
  query: string;
  trackId: string | null;
  roomId: string | null;
}

const searchTexts = new WeakMap<IndexedSession, string>();

/** Computed once for each session; call it ahead of a search to make the first keystroke as quick as the rest. */
export function getSearchText(session: IndexedSession): string {
  const {title, description, speakers, track, room} = session;
  const text =
    searchTexts.get(session) ??
    normalizeSearchText(
      [title, ...speakers.map(speaker => speaker.name), track?.name, room?.name, description].join('\n'),
    );
  searchTexts.set(session, text);
  return text;
}

export function filterSessions(
  sessions: readonly IndexedSession[],
  {query, trackId, roomId}: SessionFilter,
): IndexedSession[] {
  const terms = splitSearchTerms(query);
  return sessions.filter(
    session =>
      (!trackId || session.trackId === trackId) &&
      (!roomId || session.roomId === roomId) &&
      (terms.length === 0 || matchesSearchTerms(getSearchText(session), terms)),
  );
}
