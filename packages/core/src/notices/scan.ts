import { findEndings, type Ending } from './endings.ts';
import { findMoments } from './moments.ts';
import { skeletonOf } from './normalise.ts';
import { blank } from './spans.ts';
import { findSums, type Sum } from './sums.ts';

/** A text with its figures explained. Its three strings share their positions. */
export interface Scan {
  shown: string;
  skeleton: string;
  /** The skeleton with dates, times, endings and sums blanked. */
  rest: string;
  endings: Ending[];
  sums: Sum[];
}

/** Takes a tidied text. */
export function scan(shown: string): Scan {
  const skeleton = skeletonOf(shown);
  const undated = blank(skeleton, findMoments(skeleton));
  const endings = findEndings(shown, undated);
  const unnumbered = blank(undated, endings);
  const sums = findSums(shown, unnumbered);
  return { shown, skeleton, rest: blank(unnumbered, sums), endings, sums };
}
