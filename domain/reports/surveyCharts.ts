import type {EventReport} from '../api/reports';
import type {QuestionResult} from '../api/surveys';
import {RATINGS} from '../surveys';
import {formatCount, formatNumber} from '../text';
import {hasEventEnded} from './attendanceCharts';
import {formatPercent, type BarChart} from './charts';

export function formatRating(averageRating: number): string {
  return `${averageRating.toFixed(1)} of ${RATINGS.length}`;
}

export function describeSurveyResponses(report: EventReport): string {
  const {responseCount, eligibleCount} = report.survey;
  if (responseCount === 0) {
    return hasEventEnded(report)
      ? 'No one has answered the survey yet.'
      : 'The survey goes to ticket holders when the event ends.';
  }
  return `${formatNumber(responseCount)} of ${formatCount(eligibleCount, 'person', 'people')} invited answered the survey (${formatPercent(responseCount / eligibleCount)}). Answers are anonymous.`;
}

export function buildQuestionChart({
  label,
  type,
  answerCount,
  averageRating,
  totals,
}: QuestionResult): BarChart {
  return {
    kind: 'bars',
    title: label,
    headline: averageRating === null ? undefined : formatRating(averageRating),
    caption: formatCount(answerCount, 'answer'),
    rows: (answerCount > 0 ? totals : []).map(total => ({
      label: type === 'rating' ? formatCount(Number(total.label), 'star') : total.label,
      value: total.count,
      valueText: `${formatNumber(total.count)} (${formatPercent(total.count / answerCount)})`,
    })),
  };
}
