import moment from 'moment-timezone';
import type {Room} from '../api/program';
import {groupByKeys} from '../collections';
import {DAY_MS, formatTime, MINUTE_MS} from '../time';
import {getDurationMs} from './intervals';
import type {IndexedSession} from './programIndex';

const TICK_MS = 30 * MINUTE_MS;
const MIN_BLOCK_MS = 5 * MINUTE_MS;
const SHORT_SESSION_HEIGHT = 56;
const POINTS_PER_MINUTE = {min: 2, max: 5.6};

export interface GridBlock {
  session: IndexedSession;
  laneIndex: number;
  top: number;
  height: number;
}

/** A room takes one lane, or more while its sessions overlap. */
interface GridColumn {
  room: Room | undefined;
  laneIndex: number;
  laneCount: number;
}

/** Half an hour in which a column has no session. */
export interface GridSlot extends Omit<GridBlock, 'session'> {
  room: Room | undefined;
  startsAt: string;
  startText: string;
}

interface GridLayout {
  columns: GridColumn[];
  blocks: GridBlock[];
  ticks: {top: number; instantMs: number; text: string}[];
  laneCount: number;
  height: number;
  getOffset(instantMs: number): number;
}

/** The scale at which all but the shortest tenth of `sessions` have room for a title. */
function calculatePointsPerMinute(sessions: readonly IndexedSession[]): number {
  const durations = sessions.map(getDurationMs).sort((left, right) => left - right);
  const shortMinutes = (durations[Math.floor(durations.length / 10)] ?? 0) / MINUTE_MS;
  return Math.min(
    POINTS_PER_MINUTE.max,
    Math.max(POINTS_PER_MINUTE.min, SHORT_SESSION_HEIGHT / shortMinutes),
  );
}

/** Lays out one day's `sessions`, ordered by start, with a column for each room that they use. */
export function buildGridLayout(
  sessions: readonly IndexedSession[],
  rooms: readonly Room[],
  timezone: string,
): GridLayout {
  const firstStart = moment.tz(sessions[0]?.startsAt ?? 0, timezone);
  const originMs = firstStart.valueOf() - ((firstStart.minute() * MINUTE_MS) % TICK_MS);
  const pointsPerMinute = calculatePointsPerMinute(sessions);
  const getOffset = (instantMs: number) => ((instantMs - originMs) / MINUTE_MS) * pointsPerMinute;
  const sessionsByRoom = groupByKeys(sessions, session => [session.roomId ?? '']);
  const columns: GridColumn[] = [];
  const blocks: GridBlock[] = [];
  let laneCount = 0;
  let lastEndMs = originMs;
  for (const room of [...rooms, undefined]) {
    const laneEndsMs: number[] = [];
    for (const session of sessionsByRoom.get(room?.id ?? '') ?? []) {
      const startMs = Date.parse(session.startsAt);
      const endMs = Math.max(startMs + MIN_BLOCK_MS, Math.min(Date.parse(session.endsAt), originMs + DAY_MS));
      const freeLaneIndex = laneEndsMs.findIndex(laneEndMs => laneEndMs <= startMs);
      const laneOffset = freeLaneIndex < 0 ? laneEndsMs.length : freeLaneIndex;
      laneEndsMs[laneOffset] = endMs;
      lastEndMs = Math.max(lastEndMs, endMs);
      blocks.push({
        session,
        laneIndex: laneCount + laneOffset,
        top: getOffset(startMs),
        height: getOffset(endMs) - getOffset(startMs),
      });
    }
    if (laneEndsMs.length > 0) {
      columns.push({room, laneIndex: laneCount, laneCount: laneEndsMs.length});
      laneCount += laneEndsMs.length;
    }
  }
  const ticks = Array.from({length: Math.ceil((lastEndMs - originMs) / TICK_MS) + 1}, (_, index) => {
    const tickMs = originMs + index * TICK_MS;
    return {top: getOffset(tickMs), instantMs: tickMs, text: formatTime(tickMs, timezone)};
  });
  return {columns, blocks, ticks, laneCount, height: ticks.at(-1)?.top ?? 0, getOffset};
}

/** Includes the half hour after the last tick, so that a full day can be extended. */
export function listFreeSlots({columns, blocks, ticks, getOffset}: GridLayout): GridSlot[] {
  return columns.flatMap(({room, laneIndex}) => {
    const columnBlocks = blocks.filter(({session}) => session.room?.id === room?.id);
    return ticks
      .map(({top, instantMs, text}) => ({
        room,
        laneIndex,
        top,
        height: getOffset(instantMs + TICK_MS) - top,
        startsAt: new Date(instantMs).toISOString(),
        startText: text,
      }))
      .filter(
        slot =>
          !columnBlocks.some(
            block =>
              Math.min(block.top + block.height, slot.top + slot.height) - Math.max(block.top, slot.top) >= 1,
          ),
      );
  });
}

/** The leftmost lane with a block between the vertical offsets `start` and `end`; 0 when there is none. */
export function findFirstOccupiedLaneIndex({blocks}: GridLayout, start: number, end: number): number {
  const laneIndexes = blocks
    .filter(({top, height}) => top < end && top + height > start)
    .map(({laneIndex}) => laneIndex);
  return laneIndexes.length > 0 ? Math.min(...laneIndexes) : 0;
}
