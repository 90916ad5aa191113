import moment from 'moment-timezone';
import type {Program, Room, Session, Speaker, Track} from '../api/program';
import {groupByKeys, indexById} from '../collections';
import {
  DAY_BOUNDARY_HOUR,
  formatDay,
  formatTime,
  formatZonedTime,
  getZonedMoment,
  type Instant,
} from '../time';

/** A session with its references resolved and its times formatted in the event's zone. */
export interface IndexedSession extends Session {
  room: Room | undefined;
  track: Track | undefined;
  speakers: Speaker[];
  dayKey: string;
  /** "Thu, Mar 11": the calendar day, which after midnight is the one after `dayKey`. */
  dayText: string;
  /** "10:30 AM", with the zone on a day when the clocks change. */
  startText: string;
  endText: string;
}

export interface ProgramDay {
  /** "2027-03-11" */
  key: string;
  /** "Thu" */
  weekdayText: string;
  /** "Mar 11" */
  dateText: string;
  sessions: IndexedSession[];
}

export interface ProgramIndex extends Program {
  sessions: IndexedSession[];
  sessionsById: Map<string, IndexedSession>;
  /** The days that have sessions, in order. */
  days: ProgramDay[];
}

export function getProgramDayKey(instant: Instant, timezone: string): string {
  const localTime = getZonedMoment(instant, timezone);
  return localTime.subtract(Number(localTime.hour() < DAY_BOUNDARY_HOUR), 'day').format('YYYY-MM-DD');
}

export function buildEmptyDay(key: string): ProgramDay {
  const date = moment.utc(Date.parse(key));
  return {key, weekdayText: date.format('ddd'), dateText: date.format('MMM D'), sessions: []};
}

/** Sessions share few distinct instants, and converting one to a time zone is the slow step of indexing. */
function memoizeByInstant<Value>(computeValue: (instant: string) => Value): (instant: string) => Value {
  const values = new Map<string, Value>();
  return instant => {
    const value = values.get(instant) ?? computeValue(instant);
    values.set(instant, value);
    return value;
  };
}

export function buildProgramIndex(program: Program): ProgramIndex {
  const {timezone} = program.event;
  const roomsById = indexById(program.rooms);
  const tracksById = indexById(program.tracks);
  const speakersById = indexById(program.speakers);
  const getDayKey = memoizeByInstant(instant => getProgramDayKey(instant, timezone));
  const getDayText = memoizeByInstant(instant => formatDay(instant, timezone));
  const getUtcOffset = memoizeByInstant(instant => moment.tz.zone(timezone)?.utcOffset(Date.parse(instant)));
  const days = Array.from(
    groupByKeys(program.sessions, session => [getDayKey(session.startsAt)]),
    ([key, daySessions]) => {
      const utcOffsets = new Set(
        daySessions.flatMap(({startsAt, endsAt}) => [getUtcOffset(startsAt), getUtcOffset(endsAt)]),
      );
      const formatInstant = memoizeByInstant(instant =>
        (utcOffsets.size > 1 ? formatZonedTime : formatTime)(instant, timezone),
      );
      return {
        ...buildEmptyDay(key),
        sessions: daySessions.map(session => ({
          ...session,
          room: roomsById.get(session.roomId ?? ''),
          track: tracksById.get(session.trackId ?? ''),
          speakers: session.speakerIds.flatMap(speakerId => speakersById.get(speakerId) ?? []),
          dayKey: key,
          dayText: getDayText(session.startsAt),
          startText: formatInstant(session.startsAt),
          endText: formatInstant(session.endsAt),
        })),
      };
    },
  );
  const sessions = days.flatMap(day => day.sessions);
  return {...program, sessions, sessionsById: indexById(sessions), days};
}

/** The first day with a session still to end; else today, on the last evening; else the first day. */
export function findInitialDay({days, event}: ProgramIndex, now: string): ProgramDay | undefined {
  const todayKey = getProgramDayKey(now, event.timezone);
  return (
    days.find(day => day.key >= todayKey && day.sessions.some(session => session.endsAt > now)) ??
    days.find(day => day.key === todayKey) ??
    days[0]
  );
}
