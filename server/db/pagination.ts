import {sql, type Sql} from './query';

const PAGE_SIZE = 50;

/** Ends a WHERE clause with one page, newest first, of a table that has a `sequence_number`. */
export function buildSequencePageClause(cursor = Number.MAX_SAFE_INTEGER): Sql {
  return sql`AND sequence_number < ${cursor} ORDER BY sequence_number DESC LIMIT ${PAGE_SIZE + 1}`;
}

export function buildSequencePage<Row extends {sequenceNumber: number}>(
  rows: Row[],
): {items: Row[]; nextCursor?: string} {
  const items = rows.slice(0, PAGE_SIZE);
  return {items, nextCursor: rows.length > PAGE_SIZE ? String(items.at(-1)?.sequenceNumber) : undefined};
}
