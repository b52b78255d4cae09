const STEPS = 4;

/** Round whole numbers, evenly spaced and lowest first, that take in zero and every value. */
export function ticksFor(values: readonly number[]): number[] {
  const [least, most] = [Math.min(0, ...values), Math.max(0, ...values)];
  const rough = Math.max((most - least) / STEPS, 1);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const [top, bottom] = [Math.ceil(most / step), Math.floor(least / step)];
  return Array.from({ length: top - bottom + 1 }, (_, at) => (bottom + at) * step);
}
