import type {EventReport, RevenueTotals} from '../../../domain/api/reports';
import {colors} from '../../../domain/brand/colors';
import {formatMoney} from '../../../domain/money';
import {
  buildArrivalChart,
  buildCheckInChart,
  buildChoiceFieldCharts,
  buildOrderStatusChart,
  buildRegistrationChart,
  buildSessionChart,
  buildTierChart,
} from '../../../domain/reports/attendanceCharts';
import {hasChartData, type ReportChart} from '../../../domain/reports/charts';
import {
  buildPromoCodeChart,
  buildRevenueSourceChart,
  listRefundNotices,
  listRevenueBreakdowns,
} from '../../../domain/reports/revenueCharts';
import {buildQuestionChart, describeSurveyResponses} from '../../../domain/reports/surveyCharts';
import {formatCount, formatNumber, joinDetails} from '../../../domain/text';
import {formatDate, formatEventDays, formatZonedTime} from '../../../domain/time';
import {appendHeading, appendTable, appendText, ensureSpace} from '../../templates/pdf/blocks';
import {CONTENT_WIDTH, PAGE_MARGIN, renderLetterheadPdf, type Letterhead} from '../../templates/pdf/document';
import type {PdfDocument} from '../../templates/pdf/text';
import {layOutChartCard} from './pdfCharts';
import {appendSummary} from './pdfSummary';

const MAX_PAGE_COUNT = 3;
const COLUMN_COUNT = 2;
const GRID_GAP = 12;
const NOTE_HEIGHT = 22;
/** Kept free on the last page for a section's heading and the note about omitted charts. */
const RESERVED_HEIGHT = 76;
const NOTE_STYLE = {size: 9, color: colors.textMuted};

function layOutChartRows(document: PdfDocument, charts: readonly ReportChart[]) {
  return Array.from({length: Math.ceil(charts.length / COLUMN_COUNT)}, (_, rowIndex) => {
    const rowCharts = charts.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT);
    const width = (CONTENT_WIDTH + GRID_GAP) / rowCharts.length - GRID_GAP;
    const cards = rowCharts.map(chart => layOutChartCard(document, chart, width));
    return {cards, width, height: Math.max(...cards.map(card => card.height))};
  });
}

/** Draws `charts` under `heading` and `note`. Returns how many did not fit within the page limit. */
function appendChartGrid(
  document: PdfDocument,
  charts: readonly ReportChart[],
  heading?: string,
  note?: string,
): number {
  const rows = layOutChartRows(document, charts);
  for (const [rowIndex, {cards, width, height}] of rows.entries()) {
    const isLastPage = document.bufferedPageRange().count === MAX_PAGE_COUNT;
    if (isLastPage && document.y + height + RESERVED_HEIGHT > document.page.maxY()) {
      return charts.length - rowIndex * COLUMN_COUNT;
    }
    if (rowIndex === 0 && heading) {
      // While another page is available, a section's first two rows stay together.
      const secondRowHeight = rows[1] && !isLastPage ? rows[1].height + GRID_GAP : 0;
      appendHeading(document, heading, height + secondRowHeight + (note ? NOTE_HEIGHT : 0));
    }
    if (rowIndex === 0 && note) {
      appendText(document, note, NOTE_STYLE);
    }
    ensureSpace(document, height);
    cards.forEach((card, columnIndex) =>
      card.drawCard({x: PAGE_MARGIN + columnIndex * (width + GRID_GAP), y: document.y, height}),
    );
    document.y += height + GRID_GAP;
  }
  return 0;
}

function appendRevenueTables(document: PdfDocument, report: EventReport): void {
  const buildCells = (label: string, {paymentCount, grossCents, refundedCents, netCents}: RevenueTotals) => [
    label,
    formatNumber(paymentCount),
    ...[grossCents, refundedCents, netCents].map(amountCents =>
      formatMoney(amountCents, report.event.currency),
    ),
  ];
  const figureColumns = ['Payments', 'Gross', 'Refunded', 'Net'].map(heading => ({
    heading,
    widthFraction: 0.19,
    align: 'right' as const,
    maxLines: 1,
    minSize: 6,
  }));
  appendHeading(document, 'Revenue in detail');
  appendText(
    document,
    [`Amounts are in ${report.event.currency}, before processor fees.`, ...listRefundNotices(report)].join(
      ' ',
    ),
    NOTE_STYLE,
  );
  listRevenueBreakdowns(report).forEach(({title, rows}, index) => {
    appendTable(
      document,
      [{heading: title, widthFraction: 0.24}, ...figureColumns],
      rows.map(row => buildCells(row.label, row)),
      index === 0 ? buildCells('Total', report.revenue) : undefined,
    );
  });
}

/** Leaves out written survey answers, in which people can name themselves or others. */
export function renderReportPdf(report: EventReport, letterhead: Letterhead): Promise<Buffer> {
  const {event, generatedAt, survey} = report;
  const questionCharts = survey.questions.map(buildQuestionChart).filter(hasChartData);
  const detailCharts = [
    buildTierChart(report),
    buildOrderStatusChart(report),
    buildSessionChart(report),
    buildPromoCodeChart(report),
    ...buildChoiceFieldCharts(report),
  ].filter(hasChartData);
  return renderLetterheadPdf(
    {title: `Event report: ${event.title}`, label: 'Event report', letterhead},
    document => {
      appendText(document, event.title, {
        size: 26,
        minSize: 11,
        maxLines: 2,
        weight: 'bold',
        marginBottom: 2,
      });
      appendText(document, joinDetails(formatEventDays(event), event.venue), {
        size: 11,
        minSize: 9,
        maxLines: 1,
        color: colors.textMuted,
        marginBottom: 16,
      });
      appendSummary(document, report);
      appendChartGrid(document, [
        buildCheckInChart(report),
        buildRevenueSourceChart(report),
        buildRegistrationChart(report),
        buildArrivalChart(report),
      ]);
      appendText(
        document,
        `Figures as of ${formatDate(generatedAt, event.timezone)}, ${formatZonedTime(generatedAt, event.timezone)}. Refunded and cancelled tickets are not counted.`,
        NOTE_STYLE,
      );
      if (document.bufferedPageRange().count === 1) {
        document.addPage();
      }
      if (report.revenue.paymentCount > 0) {
        appendRevenueTables(document, report);
      }
      if (questionCharts.length === 0) {
        appendHeading(document, 'Survey');
        appendText(document, describeSurveyResponses(report), NOTE_STYLE);
      }
      const omittedCount =
        appendChartGrid(document, questionCharts, 'Survey', describeSurveyResponses(report)) +
        appendChartGrid(document, detailCharts, 'Registrations in detail');
      if (omittedCount > 0) {
        appendText(
          document,
          `Reports in the Turnout app has ${formatCount(omittedCount, 'more chart')}.`,
          NOTE_STYLE,
        );
      }
    },
  );
}
