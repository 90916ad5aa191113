import {colors} from '../../../domain/brand/colors';
import {
  buildAreaPaths,
  buildColumnRects,
  buildRingPath,
  findMaxValue,
} from '../../../domain/reports/chartPaths';
import {
  formatPercent,
  hasChartData,
  type BarChart,
  type ReportChart,
  type RingChart,
  type SeriesChart,
} from '../../../domain/reports/charts';
import {drawText, measureTextHeight, measureTextWidth, type PdfDocument} from '../../templates/pdf/text';
import {formatNumber} from '../../../domain/text';

interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

const CARD_PADDING = 12;
const CARD_GAP = 7;
const BAR_ROW_HEIGHT = 23;
const MAX_BAR_ROWS = 6;
const PLOT_HEIGHTS = {ring: 116, area: 136, columns: 136};
const CAPTION_STYLE = {size: 8, color: colors.textMuted};
const HEADLINE_STYLE = {size: 11, weight: 'bold', align: 'right'} as const;

function drawRing(document: PdfDocument, {fraction, legend}: RingChart, {x, y, width, height}: Bounds): void {
  const radius = 48;
  const centerY = y + height / 2;
  document
    .save()
    .translate(x + radius, centerY)
    .path(buildRingPath(1, radius))
    .fill(colors.border, 'even-odd');
  if (fraction) {
    document.path(buildRingPath(fraction, radius)).fill(colors.primary, 'even-odd');
  }
  document.restore();
  drawText(document, formatPercent(fraction), {
    x,
    y: centerY - 14,
    width: 2 * radius,
    size: 20,
    weight: 'bold',
    align: 'center',
  });
  legend.forEach((text, index) => {
    const [legendX, legendY] = [x + 2 * radius + 18, centerY - 17 + 20 * index];
    document.circle(legendX, legendY + 7, 3.5).fill(index === 0 ? colors.primary : colors.borderStrong);
    drawText(document, text, {x: legendX + 9, y: legendY, width: x + width - legendX - 9});
  });
}

function drawBars(document: PdfDocument, {rows}: BarChart, {x, y, width}: Bounds): void {
  const maxValue = findMaxValue(rows);
  rows.forEach(({label, value, valueText, color = colors.primary}, index) => {
    const valueBox = {
      x,
      y: y + index * BAR_ROW_HEIGHT,
      width,
      size: 8.5,
      weight: 'bold',
      align: 'right',
    } as const;
    drawText(document, valueText, valueBox);
    drawText(document, label, {
      x,
      y: valueBox.y,
      size: valueBox.size,
      width: width - measureTextWidth(document, valueText, valueBox) - 8,
      maxLines: 1,
    });
    document.roundedRect(x, valueBox.y + 13, width, 4.5, 2.25).fill(colors.border);
    if (value > 0) {
      document
        .roundedRect(x, valueBox.y + 13, Math.max(4.5, (width * value) / maxValue), 4.5, 2.25)
        .fill(color);
    }
  });
}

function drawSeries(
  document: PdfDocument,
  {kind, points, axisLabels}: SeriesChart,
  {x, y, width, height}: Bounds,
): void {
  const labelHeight = 12;
  const plotHeight = height - 2 * labelHeight;
  drawText(document, formatNumber(findMaxValue(points)), {...CAPTION_STYLE, x, y, width});
  document.save().translate(x, y + labelHeight);
  document
    .rect(0, 0, width, 0.5)
    .rect(0, plotHeight / 2, width, 0.5)
    .rect(0, plotHeight, width, 0.5)
    .fill(colors.border);
  if (kind === 'area') {
    const {areaPath, linePath} = buildAreaPaths(points, width, plotHeight);
    document
      .path(areaPath)
      .fill(colors.primaryMuted)
      .path(linePath)
      .lineWidth(1.8)
      .lineJoin('round')
      .stroke(colors.primary);
  } else {
    buildColumnRects(points, width, plotHeight).forEach(rect =>
      document.roundedRect(rect.x, rect.y, rect.width, rect.height, rect.rx).fill(colors.primary),
    );
  }
  document.restore();
  axisLabels.forEach((label, index) => {
    const align = (['left', 'center', 'right'] as const)[
      axisLabels.length === 1 ? 1 : (2 * index) / (axisLabels.length - 1)
    ];
    drawText(document, label, {...CAPTION_STYLE, x, y: y + height - labelHeight + 2, width, align});
  });
}

function drawPlot(document: PdfDocument, chart: ReportChart, bounds: Bounds): void {
  if (chart.kind === 'ring') {
    drawRing(document, chart, bounds);
  } else if (chart.kind === 'bars') {
    drawBars(document, chart, bounds);
  } else if (hasChartData(chart)) {
    drawSeries(document, chart, bounds);
  }
}

function limitBarRows(chart: ReportChart): ReportChart {
  if (chart.kind !== 'bars' || chart.rows.length <= MAX_BAR_ROWS) {
    return chart;
  }
  return {
    ...chart,
    rows: chart.rows.toSorted((left, right) => right.value - left.value).slice(0, MAX_BAR_ROWS),
    caption: `The top ${MAX_BAR_ROWS} of ${chart.rows.length}. ${chart.caption ?? ''}`,
  };
}

/** Measures a chart's card at `width`. `drawCard` may stretch it to the height of its row. */
export function layOutChartCard(document: PdfDocument, fullChart: ReportChart, width: number) {
  const chart = limitBarRows(fullChart);
  const {title, headline = '', caption = ''} = chart;
  const innerWidth = width - 2 * CARD_PADDING;
  const titleBox = {
    size: 11,
    minSize: 8.5,
    maxLines: 2,
    weight: 'bold',
    width: innerWidth - measureTextWidth(document, headline, HEADLINE_STYLE) - 8,
  } as const;
  const captionBox = {...CAPTION_STYLE, width: innerWidth};
  const plotOffset = CARD_PADDING + measureTextHeight(document, title, titleBox) + CARD_GAP;
  const fullPlotHeight =
    chart.kind === 'bars' ? chart.rows.length * BAR_ROW_HEIGHT : PLOT_HEIGHTS[chart.kind];
  const plotHeight = hasChartData(chart) ? fullPlotHeight : 0;
  const captionHeight = caption ? measureTextHeight(document, caption, captionBox) : 0;
  return {
    height: plotOffset + plotHeight + (plotHeight && caption ? CARD_GAP : 0) + captionHeight + CARD_PADDING,
    drawCard({x: cardX, y, height}: Omit<Bounds, 'width'>): void {
      const x = cardX + CARD_PADDING;
      document
        .roundedRect(cardX, y, width, height, 10)
        .lineWidth(0.75)
        .fillAndStroke(colors.surface, colors.border);
      drawText(document, title, {...titleBox, x, y: y + CARD_PADDING});
      drawText(document, headline, {...HEADLINE_STYLE, x, y: y + CARD_PADDING, width: innerWidth});
      drawPlot(document, chart, {x, y: y + plotOffset, width: innerWidth, height: plotHeight});
      drawText(document, caption, {
        ...captionBox,
        x,
        y: y + (plotHeight ? height - CARD_PADDING - captionHeight : plotOffset),
      });
    },
  };
}
