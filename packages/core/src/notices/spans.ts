/** A stretch of a text, from `start` up to but not including `end`. */
export interface Span {
  start: number;
  end: number;
}

/** Stands in for what has been read already. Tidying removes it, so no notification can bring its own. */
export const BLANK = '\u2588';

export function spansOf(pattern: RegExp, text: string): Span[] {
  return [...text.matchAll(pattern)].map(({ index, 0: found }) => ({
    start: index,
    end: index + found.length,
  }));
}

export const cut = (text: string, { start, end }: Span): string => text.slice(start, end);

/** Hides spans, given in order, and keeps every position. */
export function blank(text: string, spans: readonly Span[]): string {
  let kept = '';
  for (const { start, end } of spans) {
    kept = (kept + text.slice(kept.length, start)).padEnd(end, BLANK);
  }
  return kept + text.slice(kept.length);
}

// Rules look no further than this around a span, which keeps their time linear in the text.
const REACH = 60;

export const before = (text: string, { start }: Span): string =>
  text.slice(Math.max(0, start - REACH), start);

export const after = (text: string, { end }: Span): string => text.slice(end, end + REACH);
