import {colors} from '../../../domain/brand/colors';
import {CONTENT_WIDTH, PAGE_MARGIN} from './document';
import {drawText, measureTextHeight, type PdfDocument, type TextStyle} from './text';

const CELL_PADDING = 5;
const COLUMN_GAP = 10;

/** Starts a new page unless `height` points remain below `document.y`. */
export function ensureSpace(document: PdfDocument, height: number): void {
  if (document.y + height > document.page.maxY()) {
    document.addPage();
  }
}

/** Like every `append` function, draws at `document.y`, on a new page if needed, and advances it. */
export function appendText(
  document: PdfDocument,
  text: string,
  {marginBottom = 8, ...style}: TextStyle & {marginBottom?: number} = {},
): void {
  const box = {...style, x: PAGE_MARGIN, width: CONTENT_WIDTH};
  ensureSpace(document, measureTextHeight(document, text, box));
  document.y = drawText(document, text, {...box, y: document.y}) + marginBottom;
}

/** Keeps the heading on one page with the first `contentHeight` points of its section. */
export function appendHeading(document: PdfDocument, text: string, contentHeight = 50): void {
  document.y += 10;
  ensureSpace(document, 26 + contentHeight);
  appendText(document, text, {size: 14, weight: 'bold', marginBottom: 6});
}

/** Text on a tinted panel. */
export function appendPanel(document: PdfDocument, text: string, style: TextStyle = {}): void {
  const padding = 14;
  const box = {...style, x: PAGE_MARGIN + padding, width: CONTENT_WIDTH - 2 * padding};
  const height = measureTextHeight(document, text, box) + 2 * padding;
  ensureSpace(document, height);
  document.roundedRect(PAGE_MARGIN, document.y, CONTENT_WIDTH, height, 10).fill(colors.primarySurface);
  drawText(document, text, {...box, y: document.y + padding});
  document.y += height + 12;
}

export interface TableColumn extends TextStyle {
  heading?: string;
  /** The column's share of the width; the shares of a table add up to 1. */
  widthFraction: number;
}

function appendTableRow(
  document: PdfDocument,
  columns: readonly TableColumn[],
  cells: readonly string[],
  rowStyle?: TextStyle,
): void {
  let nextX = PAGE_MARGIN;
  const boxes = columns.map((column, index) => {
    const width = column.widthFraction * (CONTENT_WIDTH - COLUMN_GAP * (columns.length - 1));
    const box = {...column, ...rowStyle, text: cells[index] ?? '', x: nextX, width};
    nextX += width + COLUMN_GAP;
    return box;
  });
  const height = Math.max(...boxes.map(box => measureTextHeight(document, box.text, box))) + 2 * CELL_PADDING;
  ensureSpace(document, height);
  boxes.forEach(box => drawText(document, box.text, {...box, y: document.y + CELL_PADDING}));
  document.y += height;
  document.rect(PAGE_MARGIN, document.y, CONTENT_WIDTH, 0.6).fill(colors.border);
}

export function appendTable(
  document: PdfDocument,
  columns: readonly TableColumn[],
  rows: readonly (readonly string[])[],
  totalRow?: readonly string[],
): void {
  const headings = columns.map(({heading = ''}) => heading);
  if (headings.some(Boolean)) {
    ensureSpace(document, 50);
    appendTableRow(document, columns, headings, {size: 8.5, weight: 'bold', color: colors.textMuted});
  }
  rows.forEach(row => appendTableRow(document, columns, row));
  if (totalRow) {
    appendTableRow(document, columns, totalRow, {weight: 'bold', color: colors.text});
  }
  document.y += 12;
}
