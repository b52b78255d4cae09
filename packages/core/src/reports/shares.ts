import { sumOf, type Minor } from '../money/index.ts';
import type { Id } from '../rows/index.ts';
import type { Comparison, ReportLine } from './report.ts';

/** The fraction is null from zero. From a negative amount it still has the sign of the difference. */
export function changeOf({ amount, previous }: Comparison): { difference: Minor; fraction: number | null } {
  const difference = amount - previous;
  return { difference, fraction: previous === 0 ? null : difference / Math.abs(previous) };
}

export interface ReportSlice {
  ids: Id[];
  amount: Minor;
}

/** The lines above zero as at most `most` slices, the last of which gathers the smallest. */
export function slicesOf(lines: readonly ReportLine[], most: number): ReportSlice[] {
  const positive = lines.filter(({ amount }) => amount > 0);
  return positive.slice(0, most).map((line, at) => {
    const gathered = at === most - 1 ? positive.slice(at) : [line];
    return { ids: gathered.map(({ id }) => id), amount: sumOf(gathered, ({ amount }) => amount) };
  });
}
