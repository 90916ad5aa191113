import {expect, test} from 'vitest';
import {listObsoleteTriggerIds} from '../../src/services/push';

const buildReminder = minutesFromNow => ({id: 'session-1', fireAtMs: Date.now() + minutesFromNow * 60_000});

test.each([
  ['keeps an overdue trigger that is still requested', -5, [-5], []],
  ['keeps a future trigger, which its successor replaces', 30, [90], []],
  ['returns an overdue trigger that is no longer requested', -5, [], ['session-1']],
  ['returns a future trigger that is no longer requested', 30, [], ['session-1']],
  ['returns a future trigger whose reminder moved into the past', 30, [-5], ['session-1']],
])('listObsoleteTriggerIds %s', (_title, triggerMinutes, requestedMinutes, expected) => {
  expect(
    listObsoleteTriggerIds([buildReminder(triggerMinutes)], requestedMinutes.map(buildReminder)),
  ).toEqual(expected);
});
