import {REVENUE_SOURCE_LABELS, type EventReport} from '../../../domain/api/reports';
import {colors} from '../../../domain/brand/colors';
import {formatShortMoney} from '../../../domain/money';
import {hasEventEnded} from '../../../domain/reports/attendanceCharts';
import {formatPercent, MISSING_VALUE_TEXT} from '../../../domain/reports/charts';
import {formatRating} from '../../../domain/reports/surveyCharts';
import {formatCount, formatNumber} from '../../../domain/text';
import {appendText} from '../../templates/pdf/blocks';
import {CONTENT_WIDTH, PAGE_MARGIN} from '../../templates/pdf/document';
import {drawText, type PdfDocument} from '../../templates/pdf/text';

const TILE_HEIGHT = 74;
const TILE_GAP = 12;

function describeAttendance(report: EventReport): string {
  const {event, ticketCount, checkedInCount} = report;
  const registeredText = formatCount(ticketCount, 'person', 'people');
  if (event.status === 'cancelled') {
    return 'This event was cancelled.';
  }
  if (ticketCount === 0) {
    return hasEventEnded(report) ? 'No one registered for this event.' : 'No one has registered yet.';
  }
  return hasEventEnded(report)
    ? `${registeredText} registered and ${formatNumber(checkedInCount)} attended.`
    : `The event has not ended. So far, ${registeredText} registered and ${formatNumber(checkedInCount)} checked in.`;
}

function describeRevenue({revenue: {netCents, bySource}, event}: EventReport): string {
  const [topSource, nextSource] = bySource.toSorted((left, right) => right.netCents - left.netCents);
  if (!topSource || netCents <= 0) {
    return '';
  }
  const shareText = nextSource
    ? `, ${formatPercent(topSource.netCents / netCents)} of it from ${topSource.source === 'auction' || topSource.source === 'raffle' ? 'the ' : ''}${REVENUE_SOURCE_LABELS[topSource.source].toLowerCase()}`
    : '';
  return `Revenue after refunds is ${formatShortMoney(netCents, event.currency)}${shareText}.`;
}

/** The headline figures as tiles, then in sentences. The rating is that of the survey's first rating question. */
export function appendSummary(document: PdfDocument, report: EventReport): void {
  const {event, revenue, survey} = report;
  const ratingQuestion = survey.questions.find(({averageRating}) => averageRating !== null);
  const ratingText = ratingQuestion?.averageRating
    ? formatRating(ratingQuestion.averageRating)
    : MISSING_VALUE_TEXT;
  const tiles = [
    {
      label: 'Net revenue',
      value: formatShortMoney(revenue.netCents, event.currency),
      detail: 'before processor fees',
    },
    {
      label: 'Registered',
      value: formatNumber(report.ticketCount),
      detail: report.ticketCount === 1 ? 'ticket' : 'tickets',
    },
    {
      label: 'Check-in rate',
      value: formatPercent(report.checkInRate),
      detail: `${formatNumber(report.checkedInCount)} checked in`,
    },
    {
      label: 'Attendee rating',
      value: ratingText,
      detail: formatCount(ratingQuestion?.answerCount ?? 0, 'rating'),
    },
  ];
  const tileWidth = (CONTENT_WIDTH + TILE_GAP) / tiles.length - TILE_GAP;
  const {y} = document;
  tiles.forEach(({label, value, detail}, index) => {
    const x = PAGE_MARGIN + index * (tileWidth + TILE_GAP);
    const box = {x: x + 12, width: tileWidth - 20, maxLines: 1};
    document.roundedRect(x, y, tileWidth, TILE_HEIGHT, 10).fill(colors.primarySurface);
    drawText(document, label, {...box, y: y + 10, size: 9, weight: 'bold', color: colors.textAccent});
    drawText(document, value, {...box, y: y + 23, size: 21, minSize: 8, weight: 'bold'});
    drawText(document, detail, {...box, y: y + 53, size: 8, color: colors.textMuted});
  });
  document.y = y + TILE_HEIGHT + TILE_GAP;
  const ratingSentence = ratingQuestion
    ? `Asked “${ratingQuestion.label}”, attendees gave ${ratingText} on average.`
    : '';
  appendText(document, [describeAttendance(report), describeRevenue(report), ratingSentence].join(' '), {
    size: 10.5,
    maxLines: 4,
    minSize: 8,
    marginBottom: TILE_GAP,
  });
}
