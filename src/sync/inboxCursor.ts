const MAX_CURSOR_LENGTH = 200;

/**
 * What a phone has seen: everything below `minimum`, and `sequenceNumbers`. A single high-water mark would
 * miss a notification whose transaction commits after a later-numbered one.
 */
export interface InboxCursor {
  minimum: number;
  sequenceNumbers: number[];
}

/** Without a `previous` cursor, as after sign-in, nothing counts as new. */
export function advanceInboxCursor<Item extends {sequenceNumber: number}>(
  previous: InboxCursor | undefined,
  items: readonly Item[],
): {cursor: InboxCursor; newItems: Item[]} {
  const seenNumbers = new Set(previous?.sequenceNumbers);
  const minimum = previous?.minimum ?? items.at(-1)?.sequenceNumber ?? 0;
  const unseenItems = items.filter(
    ({sequenceNumber}) => sequenceNumber >= minimum && !seenNumbers.has(sequenceNumber),
  );
  const numbers = [...seenNumbers, ...unseenItems.map(item => item.sequenceNumber)].sort(
    (left, right) => right - left,
  );
  const evictedNumber = numbers[MAX_CURSOR_LENGTH];
  return {
    cursor: {
      minimum: evictedNumber === undefined ? minimum : evictedNumber + 1,
      sequenceNumbers: numbers.slice(0, MAX_CURSOR_LENGTH),
    },
    newItems: previous ? unseenItems : [],
  };
}
