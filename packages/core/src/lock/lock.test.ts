import { describe, expect, test } from 'vitest';
import { absenceLocks, afterWrongPin, NO_FAILURES, triesLeft, waitLeft, withWaitChecked } from './index.ts';

const NOW = Date.parse('2027-03-10T12:00:00Z');
const afterWrong = (count, lock = NO_FAILURES) =>
  count === 0 ? lock : afterWrong(count - 1, afterWrongPin(lock, NOW));

describe('the wait', () => {
  test.each([
    [4, 1, 0],
    [5, 5, 30_000],
    [6, 4, 0],
    [10, 5, 30_000],
  ])('after %i wrong PINs, %i tries are left after %i ms', (count, tries, wait) => {
    const lock = afterWrong(count);
    expect([triesLeft(lock), waitLeft(lock, NOW)]).toEqual([tries, wait]);
  });

  test('ends after 30 s and keeps the count', () => {
    const lock = afterWrong(5);
    expect(withWaitChecked(lock, NOW + 29_999)).toBe(lock);
    expect(withWaitChecked(lock, NOW + 30_000)).toEqual({ failedCount: 5, lockedUntil: null });
  });

  test('is 30 s again, and not a year, when the clock is set back by one', () => {
    const then = NOW - 365 * 86_400_000;
    const lock = withWaitChecked(afterWrong(5), then);
    expect([0, 29_000, 30_000].map((later) => waitLeft(lock, then + later))).toEqual([30_000, 1000, 0]);
  });
});

test.each([
  ['59 s', 59, 59, false],
  ['60 s', 60, 60, true],
  ['30 s, mostly asleep', 30, 1, false],
  ['70 s, mostly asleep', 70, 1, true],
  ['ten minutes, made to look like 10 s', 10, 600, true],
  ['20 s, with the clock set back an hour', -3580, 20, true],
  ['40 s, with the clock set back half a minute', 10, 40, true],
])('an absence of %s', (_, wall, steady, locks) => {
  expect(absenceLocks({ wall: NOW, steady: 0 }, { wall: NOW + wall * 1000, steady: steady * 1000 })).toBe(
    locks,
  );
});
