import fc from 'fast-check';
import {expect, test} from 'vitest';
import {advanceInboxCursor} from '../../src/sync/inboxCursor';

function collectNewNumbers(commitOrder) {
  let {cursor} = advanceInboxCursor(undefined, []);
  return commitOrder.flatMap((_, index) => {
    const page = commitOrder
      .slice(0, index + 1)
      .sort((left, right) => right - left)
      .slice(0, 50);
    const result = advanceInboxCursor(
      cursor,
      page.map(sequenceNumber => ({sequenceNumber})),
    );
    cursor = result.cursor;
    return result.newItems.map(item => item.sequenceNumber);
  });
}

test('advanceInboxCursor reports each notification once, for any commit order', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(), {maxLength: 50}), commitOrder => {
      expect(collectNewNumbers(commitOrder)).toEqual(commitOrder);
    }),
  );
});

test('advanceInboxCursor keeps 200 numbers and does not report an evicted one again', () => {
  const items = Array.from({length: 300}, (_, index) => ({sequenceNumber: 300 - index}));
  const {cursor} = advanceInboxCursor(undefined, items);
  expect(cursor.sequenceNumbers).toHaveLength(200);
  expect(advanceInboxCursor(cursor, items).newItems).toEqual([]);
});
