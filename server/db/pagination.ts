import {sql, type Sql} from './query';

const PAGE_SIZE = 50;

/** Ends a WHERE clause with one page, newest first, of a table that has a `sequence_number`. */
export function buildSequencePageClause(cursor = Number.MAX_SAFE_INTEGER): Sql {
  return sql`AND sequence_number < ${cursor} ORDER BY sequence_number DESC LIMIT ${PAGE_SIZE + 1}`;
}

/** `rows` is the result of a query limited to `pageSize + 1`; the extra row shows that another page exists. */
export function buildCursorPage<Row>(
  rows: Row[],
  pageSize: number,
  cursorField: keyof Row,
): {items: Row[]; nextCursor?: string} {
  const items = rows.slice(0, pageSize);
  return {items, nextCursor: rows.length > pageSize ? String(items.at(-1)?.[cursorField]) : undefined};
}

export function buildSequencePage<Row extends {sequenceNumber: number}>(rows: Row[]) {
  return buildCursorPage(rows, PAGE_SIZE, 'sequenceNumber');
}
