/** Instants are ISO 8601 in UTC, as the API gives them, so they compare as strings. The end is exclusive. */
export interface Interval {
  startsAt: string;
  endsAt: string;
}

export function getDurationMs({startsAt, endsAt}: Interval): number {
  return Date.parse(endsAt) - Date.parse(startsAt);
}

/** Adjacent intervals, and an interval of zero length, overlap nothing. */
export function hasOverlap(left: Interval, right: Interval): boolean {
  return (
    left.startsAt < right.endsAt &&
    right.startsAt < left.endsAt &&
    left.startsAt < left.endsAt &&
    right.startsAt < right.endsAt
  );
}

export function getOverlapMs(left: Interval, right: Interval): number {
  const startsAt = left.startsAt > right.startsAt ? left.startsAt : right.startsAt;
  const endsAt = left.endsAt < right.endsAt ? left.endsAt : right.endsAt;
  return Math.max(0, getDurationMs({startsAt, endsAt}));
}

export function containsInstant({startsAt, endsAt}: Interval, instant: string): boolean {
  return startsAt <= instant && instant < endsAt;
}

export function sortByStart<Item extends Interval>(items: readonly Item[]): Item[] {
  return [...items].sort(
    (left, right) => Number(left.startsAt > right.startsAt) - Number(left.startsAt < right.startsAt),
  );
}

/** Yields each overlapping pair once, the earlier item first. */
export function* iterateOverlappingPairs<Item extends Interval>(
  items: readonly Item[],
): Generator<[Item, Item]> {
  let openItems: Item[] = [];
  for (const item of sortByStart(items)) {
    openItems = openItems.filter(openItem => openItem.endsAt > item.startsAt);
    for (const openItem of openItems) {
      if (hasOverlap(openItem, item)) {
        yield [openItem, item];
      }
    }
    openItems.push(item);
  }
}
