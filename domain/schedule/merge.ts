import type {ScheduleChange} from '../api/schedule';

/** Keeps the latest change to each session; at equal times a removal wins. The order of `changes` does not matter. */
export function mergeScheduleChanges<Change extends ScheduleChange>(
  changes: readonly Change[],
): Map<string, Change> {
  const latestChanges = new Map<string, Change>();
  for (const change of changes) {
    const latest = latestChanges.get(change.sessionId);
    if (
      !latest ||
      change.changedAt > latest.changedAt ||
      (change.changedAt === latest.changedAt && change.isRemoved)
    ) {
      latestChanges.set(change.sessionId, change);
    }
  }
  return latestChanges;
}

/** The time of a new change: after the change that it replaces, even when the device's clock is behind. */
export function getNextChangeTime(previous: ScheduleChange | undefined, currentTimeMs: number): string {
  return new Date(Math.max(currentTimeMs, previous ? Date.parse(previous.changedAt) + 1 : 0)).toISOString();
}
