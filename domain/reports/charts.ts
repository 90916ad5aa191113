import type {AnswerTotal} from '../api/surveys';
import type {SeriesPoint} from './chartPaths';
import {formatNumber} from '../text';

interface ChartText {
  title: string;
  /** The main figure, beside the title. */
  headline?: string;
  /** Explains the chart in words or, when it has no data, says why. */
  caption?: string;
}

export interface BarRow {
  label: string;
  value: number;
  valueText: string;
  color?: string;
}

export interface RingChart extends ChartText {
  kind: 'ring';
  fraction: number | null;
  /** Describes the filled part, then the rest. */
  legend: [string, string];
}

export interface BarChart extends ChartText {
  kind: 'bars';
  rows: BarRow[];
}

export interface SeriesChart extends ChartText {
  kind: 'area' | 'columns';
  points: SeriesPoint[];
  /** Spread evenly under the plot. */
  axisLabels: string[];
  /** The data as text. */
  tableRows: {label: string; value: string}[];
}

/** The content of a chart, which the Reports screen and the PDF each draw. */
export type ReportChart = RingChart | BarChart | SeriesChart;

export const MISSING_VALUE_TEXT = '–';

/** Rounds to a whole percent, but shows 0% and 100% only when they are exact. */
export function formatPercent(fraction: number | null): string {
  if (fraction === null) {
    return MISSING_VALUE_TEXT;
  }
  const percent = Math.round(fraction * 100);
  return `${fraction > 0 && fraction < 1 ? Math.min(99, Math.max(1, percent)) : percent}%`;
}

export function buildCountRow({label, count}: AnswerTotal): BarRow {
  return {label, value: count, valueText: formatNumber(count)};
}

export function hasChartData(chart: ReportChart): boolean {
  return chart.kind === 'ring' || (chart.kind === 'bars' ? chart.rows : chart.points).length > 0;
}
