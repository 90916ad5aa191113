import moment from 'moment-timezone';
import type {EventReport, TimeBucket} from '../api/reports';
import {MINUTE_MS} from '../time';

export const DAY_MINUTES = 1440;
const MAX_ARRIVAL_BUCKETS = 30;

/** A count at an instant in epoch milliseconds. Lists of samples are sorted by time. */
export interface TimeSample {
  timeMs: number;
  count: number;
}

function getBucketRange(timeMs: number, intervalMinutes: number, timezone: string): [number, number] {
  const time = moment.tz(timeMs, timezone);
  if (intervalMinutes === DAY_MINUTES) {
    return [time.startOf('day').valueOf(), time.endOf('day').valueOf() + 1];
  }
  const startMs = timeMs - ((timeMs + time.utcOffset() * MINUTE_MS) % (intervalMinutes * MINUTE_MS));
  return [startMs, startMs + intervalMinutes * MINUTE_MS];
}

/** Sums `samples` by local day, or by an interval that divides an hour. Empty buckets are omitted. */
export function groupSamples(
  samples: readonly TimeSample[],
  intervalMinutes: number,
  timezone: string,
): TimeBucket[] {
  const buckets: TimeBucket[] = [];
  let bucketEndMs = -Infinity;
  for (const {timeMs, count} of samples) {
    const lastBucket = buckets.at(-1);
    if (lastBucket && timeMs < bucketEndMs) {
      lastBucket.count += count;
    } else {
      const [startMs, endMs] = getBucketRange(timeMs, intervalMinutes, timezone);
      bucketEndMs = endMs;
      buckets.push({startsAt: new Date(startMs).toISOString(), count});
    }
  }
  return buckets;
}

/** Uses the shortest interval that spans all arrivals; over several days, only the hours or days that have some. */
export function groupArrivals(samples: readonly TimeSample[], timezone: string): EventReport['arrivals'] {
  const firstMs = samples[0]?.timeMs ?? 0;
  const spanMinutes = ((samples.at(-1)?.timeMs ?? 0) - firstMs) / MINUTE_MS;
  const intervalMinutes = [5, 10, 15, 30].find(minutes => spanMinutes / minutes < MAX_ARRIVAL_BUCKETS - 1);
  if (intervalMinutes) {
    const emptySamples = Array.from({length: Math.ceil(spanMinutes / intervalMinutes)}, (_, index) => ({
      timeMs: firstMs + index * intervalMinutes * MINUTE_MS,
      count: 0,
    }));
    const paddedSamples = [...samples, ...emptySamples].sort((left, right) => left.timeMs - right.timeMs);
    return {intervalMinutes, hasGaps: false, buckets: groupSamples(paddedSamples, intervalMinutes, timezone)};
  }
  const sparseMinutes = groupSamples(samples, 60, timezone).length <= MAX_ARRIVAL_BUCKETS ? 60 : DAY_MINUTES;
  return {
    intervalMinutes: sparseMinutes,
    hasGaps: true,
    buckets: groupSamples(samples, sparseMinutes, timezone),
  };
}
