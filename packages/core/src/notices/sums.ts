import type { CurrencyCode } from '../money/index.ts';
import { currencyOf } from './currencies.ts';
import { closesWith } from './lexicon.ts';
import { LETTERS } from './normalise.ts';
import { after, before, blank, cut, spansOf, type Span } from './spans.ts';

/** A sum of money in a text. Its span takes in its sign and currency. */
export interface Sum extends Span {
  figure: string;
  currency: CurrencyCode | null;
  sign: '+' | '-' | null;
}

const FIGURE =
  /(?<!\d)(?:[1-9]\d{0,2}(?:([ .,'])\d{3}(?:\1\d{3}){0,3}|(?:,\d\d){1,3},\d{3})(?:[.,]\d{1,3})?(?!\d)|\d+(?:[.,]\d{1,3}(?!\d))?)/g;
const UNIT = `(?:(?<![${LETTERS}])(?:us|[acrs]|au|ca|hk|mx|nz))?\\$|[£¥֏฿₠-⃀]|(?<![${LETTERS}])[${LETTERS}]{1,8}(?![${LETTERS}])`;
const UNIT_BEFORE = new RegExp(`(${UNIT})([.:]? ?[-+]? ?)$`);
const UNIT_AFTER = new RegExp(`^((?:[.,]--?|\\.)? ?)(${UNIT})`);
const BRAND = new RegExp(`(?<![${LETTERS}])[${LETTERS}]{1,24}\\d{1,3}(?![.,]?\\d)`, 'g');
const DECIMALS = /[.,]\d\d?$/;

// A code that stands beside a sum's figure would otherwise be read as that figure, or as its thousands.
const FIGURE_BEFORE = new RegExp(`(?<![${LETTERS}\\d])\\d+(?:[.,]-)? $`);
const FIGURE_AFTER = /^ [-+]?\d/;
const IMPLAUSIBLE = /^(?:0\d|\d{9}|\d{3} \d{3} \d{3}|\d+(?: \d{3}){3})/;

function withUnitAfter(shown: string, skeleton: string, span: Span): Sum | null {
  const figure = cut(skeleton, span);
  const [found, gap = '', unit = ''] = UNIT_AFTER.exec(after(skeleton, span)) ?? [];
  if (!found) return null;
  const sum = { start: span.start, end: span.end + found.length, figure, sign: null };
  const exact = DECIMALS.test(figure);
  const currency = currencyOf(shown.slice(span.end + gap.length, sum.end), exact);
  if (!currency) return null;
  if (exact) return { ...sum, currency };

  const rest = after(skeleton, sum);
  // French prices put the symbol where the comma would be: 12€50.
  if (gap === '' && unit === '€' && /^\d\d(?!\d)/.test(rest)) {
    return { ...sum, currency, end: sum.end + 2, figure: `${figure},${rest.slice(0, 2)}` };
  }
  const unitIsShared = /^ ?[-+]?\d/.test(rest) && (gap !== '' || rest[0] !== ' ');
  return unitIsShared || FIGURE_BEFORE.test(before(skeleton, span)) ? null : { ...sum, currency };
}

function withUnitBefore(shown: string, skeleton: string, span: Span, from: number): Sum | null {
  const figure = cut(skeleton, span);
  const [found, unit = ''] = UNIT_BEFORE.exec(before(skeleton, span)) ?? [];
  if (!found) return null;
  const start = span.start - found.length;
  const exact = DECIMALS.test(figure);
  // A lone letter is the rouble only after a figure: R8 and P1234 are something else.
  if (start < from || /^[a-z]$/.test(unit)) return null;
  if (!exact && FIGURE_AFTER.test(after(skeleton, span))) return null;
  const currency = currencyOf(shown.slice(start, start + unit.length), exact);
  return currency ? { start, end: span.end, figure, currency, sign: null } : null;
}

function withoutUnit(skeleton: string, span: Span): Sum | null {
  const figure = cut(skeleton, span);
  const alone = !/\d[.,-]$/.test(before(skeleton, span)) && !/^(?:[.,-]\d| ?%)/.test(after(skeleton, span));
  const isLabelled =
    closesWith(before(skeleton, span), 'amount') && !FIGURE_AFTER.test(after(skeleton, span));
  return alone && (DECIMALS.test(figure) || isLabelled)
    ? { ...span, figure, currency: null, sign: null }
    : null;
}

function signed(skeleton: string, sum: Sum): Sum {
  // A dash with a space after it is punctuation, unless it opens the line.
  const [lead = ''] = /\+ ?$|(?<![^\s:(])-$|(?<![^\n])- $/.exec(before(skeleton, sum)) ?? [];
  const [, sign] =
    /^\D*?([-+])/.exec(lead + cut(skeleton, sum)) ?? /^([-+])(?!\S)/.exec(after(skeleton, sum)) ?? [];
  return { ...sum, start: sum.start - lead.length, sign: sign === '+' || sign === '-' ? sign : null };
}

/** Every figure that has a currency, decimals or a label. */
export function findSums(shown: string, skeleton: string): Sum[] {
  const sums: Sum[] = [];
  // The digits that end a name, as in "Check24 250 €", are not the thousands of the sum after it.
  const brands = spansOf(BRAND, skeleton).filter(
    (span) => /^.\d/.test(cut(shown, span)) || !currencyOf(cut(shown, span).replace(/\d/g, ''), false),
  );
  for (const span of spansOf(FIGURE, blank(skeleton, brands))) {
    if (IMPLAUSIBLE.test(cut(skeleton, span))) continue;
    const sum =
      withUnitBefore(shown, skeleton, span, sums.at(-1)?.end ?? 0) ??
      withUnitAfter(shown, skeleton, span) ??
      withoutUnit(skeleton, span);
    if (sum) sums.push(signed(skeleton, sum));
  }
  return sums;
}

/** Whether these digits are a sum's figure, as after "card" in "paid by card 1450 EUR". */
export const isPriced = (shown: string, skeleton: string, digits: Span): boolean =>
  withUnitAfter(shown, skeleton, digits) !== null;
