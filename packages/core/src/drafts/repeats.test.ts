import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aDraft, MINUTE, NOON, WALLET } from '../../test/draft-builders.ts';
import { isRepeat, MOST_TRACES, withTrace } from './index.ts';

const CARD = { cardLast4: '4821' };

test.each([
  ['the same notification, swept up again', {}, {}, true],
  ['an update some seconds later', {}, { at: NOON + 20_000 }, true],
  ['an equal coffee an hour later', {}, { at: NOON + 60 * MINUTE }, false],
  ['another amount in the same burst', {}, { amount: '3.60' }, false],
  ['another merchant in the same burst', CARD, { ...CARD, merchant: 'Kiosk' }, false],
  ['its refund', {}, { kind: 'refund' }, false],
  [
    'another app’s word on the same card',
    CARD,
    { ...CARD, app: WALLET, merchant: 'LUNA', at: NOON + 3 * MINUTE },
    true,
  ],
  ['a bill split over two cards', CARD, { app: WALLET, cardLast4: '1111' }, false],
  ['an equal sum in another app, with no card named', {}, { app: WALLET }, false],
])('%s', (_, first, second, repeats) => {
  const [known, { trace }] = [[aDraft(first).trace], aDraft(second)];
  expect(isRepeat(trace, known, [])).toBe(repeats);
  expect(isRepeat(trace, [], known)).toBe(repeats);
});

test('a settled draft never comes back, though only so many traces are kept', () => {
  const hours = Array.from({ length: MOST_TRACES + 100 }, (_, hour) => hour);
  const traceAt = (hour) => aDraft({ at: NOON + hour * 60 * MINUTE }).trace;
  fc.assert(
    fc.property(fc.shuffledSubarray(hours, { minLength: hours.length }), (order) => {
      const traces = order.map(traceAt);
      const settled = traces.reduce(withTrace, []);
      expect(settled).toHaveLength(MOST_TRACES);
      expect(traces.filter((trace) => !isRepeat(trace, [], settled))).toEqual([]);
      expect(isRepeat(traceAt(hours.length), [], settled)).toBe(false);
    }),
    { numRuns: 3 },
  );
});

test('a trace spells out neither amount nor merchant', () => {
  expect(JSON.stringify(aDraft().trace)).not.toMatch(/3\.50|Luna/);
});
