import type {Session} from '../api/program';
import {groupByKeys} from '../collections';
import {getDurationMs, sortByStart, type Interval} from '../program/intervals';
import {MINUTE_MS} from '../time';
import {findConflictingSessions, type TimedSession} from './conflicts';

/** A shorter interval is the time needed to change rooms. */
const MIN_FREE_INTERVAL_MS = 15 * MINUTE_MS;

export interface FreeInterval<Item> extends Interval {
  type: 'free';
  /** Sessions that lie within the interval and have not ended. */
  candidates: Item[];
}

export interface TimelineSession<Item> extends Interval {
  type: 'session';
  session: Item;
  /** The run of overlapping sessions that this one belongs to, unless the user has accepted all its conflicts. */
  conflictGroup: Item[] | null;
}

type TimelineEntry<Item> = FreeInterval<Item> | TimelineSession<Item>;

function occupiesTime({isCancelled, startsAt, endsAt}: TimedSession): boolean {
  return !isCancelled && startsAt < endsAt;
}

/** Merges `sessions` into disjoint runs, in order. Adjacent sessions stay in separate runs. */
function groupIntoRuns<Item extends TimedSession>(
  sessions: readonly Item[],
): (Interval & {sessions: Item[]})[] {
  const runs: (Interval & {sessions: Item[]})[] = [];
  for (const session of sortByStart(sessions.filter(occupiesTime))) {
    const run = runs.at(-1);
    if (run && session.startsAt < run.endsAt) {
      run.sessions.push(session);
      run.endsAt = session.endsAt > run.endsAt ? session.endsAt : run.endsAt;
    } else {
      runs.push({startsAt: session.startsAt, endsAt: session.endsAt, sessions: [session]});
    }
  }
  return runs;
}

/** The maximal parts of `bounds` that none of `scheduledSessions` occupies. */
export function findFreeIntervals(bounds: Interval, scheduledSessions: readonly TimedSession[]): Interval[] {
  const intervals: Interval[] = [];
  let startsAt = bounds.startsAt;
  for (const run of groupIntoRuns(scheduledSessions)) {
    if (run.endsAt > startsAt && run.startsAt < bounds.endsAt) {
      intervals.push({startsAt, endsAt: run.startsAt});
      startsAt = run.endsAt;
    }
  }
  return [...intervals, {startsAt, endsAt: bounds.endsAt}].filter(
    interval => interval.startsAt < interval.endsAt,
  );
}

function listFreeEntries<Item extends TimedSession>(
  daySessions: readonly Item[],
  scheduledSessions: readonly Item[],
  now: string,
): FreeInterval<Item>[] {
  const dayRuns = groupIntoRuns(daySessions);
  const bounds = {startsAt: dayRuns[0]?.startsAt ?? now, endsAt: dayRuns.at(-1)?.endsAt ?? now};
  return (
    findFreeIntervals(bounds, scheduledSessions)
      .filter(interval => interval.endsAt > now && getDurationMs(interval) >= MIN_FREE_INTERVAL_MS)
      .map(({startsAt, endsAt}) => ({
        type: 'free' as const,
        startsAt,
        endsAt,
        candidates: daySessions.filter(
          session =>
            occupiesTime(session) &&
            session.startsAt >= startsAt &&
            session.endsAt <= endsAt &&
            session.endsAt > now,
        ),
      }))
      // The time before the first session and after the last gets an entry only when it has a candidate.
      .filter(
        entry =>
          entry.candidates.length > 0 || (entry.startsAt > bounds.startsAt && entry.endsAt < bounds.endsAt),
      )
  );
}

/** One day of a personal schedule. `scheduledSessions` covers every day, since a session can run into the next. */
export function buildTimeline<Item extends TimedSession>(
  daySessions: readonly Item[],
  scheduledSessions: readonly Item[],
  acceptedConflictKeys: ReadonlySet<string>,
  now: string,
): TimelineEntry<Item>[] {
  const scheduledIds = new Set(scheduledSessions.map(session => session.id));
  const sessions = daySessions.filter(session => scheduledIds.has(session.id));
  const runEntries = groupIntoRuns(sessions).flatMap(({sessions: group, ...interval}) => {
    const hasConflict = group.some(
      session => findConflictingSessions(session, group, acceptedConflictKeys).length > 0,
    );
    return group.map(session => ({
      type: 'session' as const,
      ...interval,
      session,
      conflictGroup: hasConflict ? group : null,
    }));
  });
  const otherEntries = sessions
    .filter(session => !occupiesTime(session))
    .map(session => ({
      type: 'session' as const,
      startsAt: session.startsAt,
      endsAt: session.endsAt,
      session,
      conflictGroup: null,
    }));
  return sessions.length === 0
    ? []
    : sortByStart([...otherEntries, ...runEntries, ...listFreeEntries(daySessions, scheduledSessions, now)]);
}

/** Orders `candidates` by how many of `scheduledSessions` share their track, keeping the given order otherwise. */
export function rankByTrackAffinity<Item extends Pick<Session, 'trackId'>>(
  candidates: readonly Item[],
  scheduledSessions: readonly Item[],
): {session: Item; affinity: number}[] {
  const sessionsByTrack = groupByKeys(scheduledSessions, session => [session.trackId]);
  return candidates
    .map(session => ({session, affinity: sessionsByTrack.get(session.trackId ?? '')?.length ?? 0}))
    .sort((left, right) => right.affinity - left.affinity);
}

/** The first of `sessions`, ordered by start, that is still to begin. */
export function findNextSession<Item extends TimedSession>(
  sessions: readonly Item[],
  now: string,
): Item | undefined {
  return sessions.find(session => !session.isCancelled && session.startsAt > now);
}
