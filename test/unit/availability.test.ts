import {expect, test} from 'vitest';
import {hasInitialCapacity} from '../../domain/availability';

test.each([
  [{capacity: null, sold: 40}, {capacity: 10, sold: 0}, true],
  [{capacity: 8, sold: 0}, {capacity: null, sold: 0}, true],
  [{capacity: null, sold: 1}, {capacity: 10, sold: 1}, false],
  [{capacity: 100, sold: 97}, {capacity: 10, sold: 0}, false],
])('hasInitialCapacity(%j, %j) is %s', (event, tier, expected) => {
  expect(hasInitialCapacity(event, tier)).toBe(expected);
});
