import moment from 'moment-timezone';
import type {EventReport, TimeBucket} from '../api/reports';
import {ORDER_STATUS_LABELS} from '../statusLabels';
import {formatCount, formatNumber} from '../text';
import {DAY_MS, type Instant} from '../time';
import {buildCountRow, type BarChart, type RingChart, type SeriesChart} from './charts';
import {DAY_MINUTES} from './timeSeries';

const ORDER_STATUS_BAR_LABELS = {
  ...ORDER_STATUS_LABELS,
  confirmed: 'Free',
  cancelled: 'Cancelled or expired',
};

function findPeakBucket(buckets: readonly TimeBucket[]): TimeBucket | undefined {
  return [...buckets].sort((left, right) => right.count - left.count)[0];
}

export function hasEventEnded({event, generatedAt}: EventReport): boolean {
  return event.endsAt <= generatedAt;
}

export function buildCheckInChart(report: EventReport): RingChart {
  const {ticketCount, checkedInCount, checkInRate} = report;
  return {
    kind: 'ring',
    title: 'Check-in rate',
    fraction: checkInRate,
    legend: [
      `${formatNumber(checkedInCount)} checked in`,
      `${formatNumber(ticketCount - checkedInCount)} ${hasEventEnded(report) ? 'did not come' : 'not in yet'}`,
    ],
  };
}

/** The running total, from zero on the day before the first ticket to the report's day or the event's end. */
export function buildRegistrationChart(report: EventReport): SeriesChart {
  const {event, dailyRegistrations: days} = report;
  const formatLabel = (instant: Instant) => moment.tz(instant, event.timezone).format('MMM D');
  const startMs = moment
    .tz(days[0]?.startsAt ?? 0, event.timezone)
    .subtract(1, 'day')
    .valueOf();
  const lastDay = moment
    .tz(hasEventEnded(report) ? event.endsAt : report.generatedAt, event.timezone)
    .startOf('day');
  const endMs = Math.max(lastDay.valueOf(), ...days.slice(-1).map(day => Date.parse(day.startsAt)));
  const getDayIndex = (timeMs: number) => Math.round((timeMs - startMs) / DAY_MS);
  const totalsByDayIndex = new Map<number, number>();
  let runningTotal = 0;
  for (const {startsAt, count} of days) {
    const dayIndex = getDayIndex(Date.parse(startsAt));
    totalsByDayIndex.set(dayIndex - 1, runningTotal).set(dayIndex, (runningTotal += count));
  }
  totalsByDayIndex.set(getDayIndex(endMs), runningTotal);
  const peak = findPeakBucket(days);
  return {
    kind: 'area',
    title: 'Registrations',
    headline: formatNumber(report.ticketCount),
    caption: peak
      ? `Best day: ${formatLabel(peak.startsAt)}, with ${formatCount(peak.count, 'ticket')}.`
      : 'No one has registered yet.',
    points: peak
      ? Array.from(totalsByDayIndex, ([dayIndex, value]) => ({
          position: dayIndex / getDayIndex(endMs),
          value,
        }))
      : [],
    axisLabels: [...new Set([startMs, (startMs + endMs) / 2, endMs].map(formatLabel))],
    tableRows: days.map(({startsAt, count}) => ({
      label: formatLabel(startsAt),
      value: formatCount(count, 'ticket'),
    })),
  };
}

export function buildArrivalChart({
  event,
  arrivals: {buckets, intervalMinutes, hasGaps},
}: EventReport): SeriesChart {
  const [sparseUnit, sparseFormat] =
    intervalMinutes === DAY_MINUTES ? ['day', 'MMM D'] : ['hour', 'MMM D, h A'];
  const formatLabel = ({startsAt}: TimeBucket) =>
    moment.tz(startsAt, event.timezone).format(hasGaps ? sparseFormat : 'h:mm A');
  const peak = findPeakBucket(buckets);
  const labelledIndexes = [0, (buckets.length - 1) / 2, buckets.length - 1];
  return {
    kind: 'columns',
    title: 'Arrivals',
    caption: peak
      ? `Busiest ${hasGaps ? sparseUnit : `${intervalMinutes} minutes`}: ${formatLabel(peak)}, with ${formatCount(peak.count, 'arrival')}.${hasGaps ? ` Only ${sparseUnit}s with arrivals are shown.` : ''}`
      : 'No one has checked in.',
    points: buckets.map(({count}, index) => ({position: (index + 0.5) / buckets.length, value: count})),
    axisLabels: buckets.filter((_, index) => labelledIndexes.includes(index)).map(formatLabel),
    tableRows: buckets.map(bucket => ({
      label: formatLabel(bucket),
      value: formatCount(bucket.count, 'arrival'),
    })),
  };
}

export function buildTierChart({tiers}: EventReport): BarChart {
  return {
    kind: 'bars',
    title: 'Tickets by type',
    rows: tiers.map(({name, ticketCount}) => buildCountRow({label: name, count: ticketCount})),
  };
}

export function buildOrderStatusChart({orderStatuses}: EventReport): BarChart {
  return {
    kind: 'bars',
    title: 'Orders by status',
    rows: orderStatuses.map(({status, orderCount}) =>
      buildCountRow({label: ORDER_STATUS_BAR_LABELS[status], count: orderCount}),
    ),
  };
}

export function buildChoiceFieldCharts({choiceFields}: EventReport): BarChart[] {
  return choiceFields.map(({label, scope, totals}) => ({
    kind: 'bars',
    title: label,
    caption: `Asked at registration, once per ${scope}.`,
    rows: totals.map(buildCountRow),
  }));
}

export function buildSessionChart({topSessions}: EventReport): BarChart {
  return {
    kind: 'bars',
    title: 'Most starred sessions',
    rows: topSessions.map(({title, scheduleItemCount}) =>
      buildCountRow({label: title, count: scheduleItemCount}),
    ),
  };
}
