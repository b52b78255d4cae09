import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ticksFor } from './axis.ts';

it('draws a few round grid lines that take in zero and every value', () => {
  expect(ticksFor([4500, -1200])).toEqual([-2000, 0, 2000, 4000, 6000]);
  fc.assert(
    fc.property(fc.array(fc.integer()), (values) => {
      const ticks = ticksFor(values);
      expect(ticks).toContainEqual(0);
      expect(ticks.length).toBeLessThanOrEqual(6);
      expect(values.every((value) => value >= ticks[0] && value <= ticks.at(-1))).toBe(true);
    }),
  );
});
