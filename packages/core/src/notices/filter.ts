import { findSuspects, holdsDisguisedCode } from './codes.ts';
import { areAllExcused, type Settled } from './excuses.ts';
import { find, mentions } from './lexicon.ts';
import { hasTimestamp } from './moments.ts';
import { tidy } from './normalise.ts';
import { scan, type Scan } from './scan.ts';
import { blank, spansOf } from './spans.ts';
import { footerOf, statesBalance } from './total.ts';
import { CASE_ENDING } from './words.ts';

export interface Notice {
  title: string;
  text: string;
  /** Every other text field: filtered, not parsed. */
  others?: string[];
}

declare const cleared: unique symbol;

/** A notification in which the filter found no secret. Nothing else can make one. */
export interface ClearedNotice {
  readonly title: Scan;
  readonly body: Scan;
  readonly [cleared]: true;
}

const LONGEST_TEXT = 4000;

// In "Ak'tan" the last three letters mean "from".
const NAME_ENDING = new RegExp(`(?<=[a-z.])${CASE_ENDING}`, 'g');

function withoutLookAlikes(skeleton: string): string {
  return blank(blank(skeleton, find(skeleton, 'lookAlike')), spansOf(NAME_ENDING, skeleton));
}

// "Not you? Log in and tell us" casts no doubt on the report before it.
const withoutFooter = (field: Scan): string => field.skeleton.slice(0, footerOf(field));

const verifies = (skeleton: string): boolean =>
  mentions(withoutLookAlikes(skeleton), 'verifying', 'entering');

function howSettled(fields: Scan[]): Settled {
  if (statesBalance(...fields)) return 'byBalance';
  return fields.some(({ shown }) => hasTimestamp(shown)) ? 'byTimestamp' : 'unknown';
}

function namesSecret(fields: Scan[]): boolean {
  const whole = fields.map(({ skeleton }) => withoutLookAlikes(skeleton)).join('\n');
  return (
    mentions(whole, 'secret', 'secrecy') || fields.some((field) => mentions(withoutFooter(field), 'entering'))
  );
}

function holdsCode(fields: Scan[]): boolean {
  const isVerification = fields.some((field) => verifies(withoutFooter(field)));
  if (isVerification && fields.some(holdsDisguisedCode)) return true;

  const isReport = !isVerification && fields.some(({ sums }) => sums.length > 0);
  const settled = howSettled(fields);
  return fields.some((field) => {
    const suspects = findSuspects(field);
    const last = suspects.at(-1);
    if (!last) return false;
    const footer = footerOf(field);
    if (!isReport || (last.end > footer && verifies(field.skeleton.slice(footer)))) return true;
    return !areAllExcused(field, suspects, settled);
  });
}

/** Gives null for a notification that may hold a password or code. When unsure, it drops. */
export function filterNotice({ title, text, others = [] }: Notice): ClearedNotice | null {
  // Android repeats one text in several fields, which must not count against its length.
  const extras = [...new Set(others)].filter((other) => other !== title && other !== text);
  const raw = [title, text, ...extras].join('');
  // Tidying can turn one character into eighteen.
  if (raw.length > LONGEST_TEXT || tidy(raw).length > LONGEST_TEXT) return null;

  const notice = { title: scan(tidy(title)), body: scan(tidy(text)) };
  const fields = [notice.title, notice.body, ...extras.map((extra) => scan(tidy(extra)))];
  return namesSecret(fields) || holdsCode(fields) ? null : (notice as ClearedNotice);
}
