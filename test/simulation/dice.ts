import { createHash } from 'node:crypto';

/** Seeded choices. Each device has dice of its own, so that one device's turn does not shift another's rolls. */
export function diceOf(seed: string) {
  let rolls = 0;
  const bytes = (count: number) =>
    createHash('sha256').update(`${seed} ${rolls++}`).digest().subarray(0, count);
  const below = (limit: number) => bytes(6).readUIntBE(0, 6) % limit;
  const pick = (choices) => choices[below(choices.length || 1)];
  return {
    bytes,
    below,
    /** Undefined when there is nothing to pick. */
    pick,
    oneIn: (times: number) => below(times) === 0,
    /** Picks from `[weight, value]` pairs. */
    weighted(pairs) {
      let left = below(pairs.reduce((sum, [weight]) => sum + weight, 0));
      return pairs.find(([weight]) => (left -= weight) < 0)[1];
    },
  };
}
