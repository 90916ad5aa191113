import {groupByKeys} from '../../../domain/collections';

interface MatchableSession {
  externalId?: string | null;
  title: string;
  description?: string;
  startsAt: string;
  dayKey: string;
  roomId?: string | null;
}

function getTitleKey({title}: MatchableSession): string {
  return title.toLowerCase();
}

/** From the most specific key to the least; each pass pairs only what the earlier ones left. */
const KEY_BUILDERS: ((session: MatchableSession) => string | null | undefined)[] = [
  session => session.externalId && `${session.externalId} ${getTitleKey(session)}`,
  // A short number may be a row number, which shifts when a row is inserted, so it ranks below the title.
  session => (/^\d{0,4}$/.test(session.externalId ?? '') ? null : session.externalId),
  session => `${session.startsAt} ${session.roomId ?? null} ${getTitleKey(session)} ${session.description}`,
  session => `${session.startsAt} ${session.roomId ?? null} ${getTitleKey(session)}`,
  session => `${session.startsAt} ${getTitleKey(session)}`,
  session => `${session.dayKey} ${session.roomId ?? null} ${getTitleKey(session)}`,
  session => `${session.dayKey} ${getTitleKey(session)}`,
];

/** Pairs each session of a file with the stored session that it updates, if there is one. Both are ordered by start. */
export function matchSessions<Incoming extends MatchableSession, Stored extends MatchableSession>(
  incomingSessions: readonly Incoming[],
  storedSessions: readonly Stored[],
): Map<Incoming, Stored> {
  const matches = new Map<Incoming, Stored>();
  const unmatchedStored = new Set(storedSessions);
  const matchByKey = (buildKey: (typeof KEY_BUILDERS)[number], candidates: readonly Stored[]) => {
    const candidatesByKey = groupByKeys(
      candidates.filter(session => unmatchedStored.has(session)),
      session => [buildKey(session) || null],
    );
    for (const incoming of incomingSessions.filter(session => !matches.has(session))) {
      const stored = candidatesByKey.get(buildKey(incoming) ?? '')?.shift();
      if (stored) {
        matches.set(incoming, stored);
        unmatchedStored.delete(stored);
      }
    }
  };
  KEY_BUILDERS.forEach(buildKey => matchByKey(buildKey, storedSessions));

  // A file with only day two must not match day one's "Lunch", so the last two keys apply only to days that it covers.
  const incomingDays = new Set(incomingSessions.map(session => session.dayKey));
  const incomingTitles = new Set(incomingSessions.map(getTitleKey));
  const coveredSessions = [...groupByKeys(storedSessions, session => [session.dayKey])].flatMap(
    ([dayKey, sessions]) =>
      incomingDays.has(dayKey) ||
      2 * sessions.filter(session => incomingTitles.has(getTitleKey(session))).length > sessions.length
        ? sessions
        : [],
  );
  matchByKey(getTitleKey, coveredSessions);
  matchByKey(session => session.externalId, coveredSessions);
  return matches;
}
