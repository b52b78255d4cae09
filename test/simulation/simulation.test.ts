import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { startCluster } from './cluster.ts';
import { simulate } from './simulate.ts';

const OPERATIONS = Number(process.env.OPERATIONS ?? 2000);
/** A longer run is split among seeds, each with a database of its own. */
const PER_SEED = Math.min(OPERATIONS, 10_000);
const seeds = Array.from({ length: OPERATIONS / PER_SEED }, (_, at) => fc.readConfigureGlobal().seed + at);

test.for(seeds)('sync loses, doubles and leaks nothing (seed %i)', { timeout: 900_000 }, async (seed) => {
  const cluster = await startCluster();
  onTestFinished(cluster.stop);
  const { faults, counts, edits } = await simulate(cluster, seed, PER_SEED);

  for (const { sendings } of edits) {
    for (const outcome of new Set(sendings.map((each) => each.outcome)))
      counts[`edits ${outcome}`] = (counts[`edits ${outcome}`] ?? 0) + 1;
  }
  if (process.env.OPERATIONS) console.info(JSON.stringify({ seed, ...counts, faults }));
  expect(faults.slice(0, 10)).toEqual([]);
  // A run in which nothing went wrong on the way would prove nothing.
  const hardships = ['crashes', 'lost answers', 'repeated requests', 'edits clockAhead'];
  expect(hardships.filter((hardship) => !counts[hardship])).toEqual([]);
});
