import { findSuspects } from './codes.ts';
import { holdsDisguisedCode, spellsOutCode } from './disguises.ts';
import { areAllExcused, type Settled } from './excuses.ts';
import { find, mentions } from './lexicon.ts';
import { hasTimestamp } from './moments.ts';
import { tidy } from './normalise.ts';
import { scan, type Scan } from './scan.ts';
import { after, before, blank, spansOf, type Span } from './spans.ts';
import { footerOf, statesBalance } from './total.ts';
import { CASE_ENDING, hasCapital } from './words.ts';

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

/** In "Ece Tan", the German word for a code is a surname. */
function withoutSurnames({ skeleton, rest, words, sums }: Scan): string {
  const surnames = words.filter((word, at) => {
    const first = words[at - 1];
    return word.shown === 'Tan' && first?.end === word.start - 1 && !first.known && hasCapital(first.shown);
  });
  const closed = surnames.filter((word) => !/^:? ?[a-z\d]/.test(after(rest, word)));
  return sums.length > 0 ? blank(skeleton, closed) : skeleton;
}

function namesSecret(fields: Scan[]): boolean {
  const whole = fields.map((field) => withoutLookAlikes(withoutSurnames(field))).join('\n');
  return (
    mentions(whole, 'secret', 'secrecy') || fields.some((field) => mentions(withoutFooter(field), 'entering'))
  );
}

function sentenceAround({ skeleton }: Scan, span: Span): string {
  const [lead, tail] = [before(skeleton, span).split('. '), after(skeleton, span).split('. ')];
  return `${lead.at(-1)} ${tail[0]}`;
}

function holdsCode(fields: Scan[]): boolean {
  const isVerification = fields.some((field) => verifies(withoutFooter(field)));
  if (fields.some(spellsOutCode) || (isVerification && fields.some(holdsDisguisedCode))) return true;

  const hasSum = fields.some(({ sums }) => sums.length > 0);
  const settled = howSettled(fields);
  return fields.some((field) => {
    const suspects = findSuspects(field);
    const last = suspects.at(-1);
    if (!last) return false;
    const footer = footerOf(field);
    // Once the new balance is given, "use our app" says nothing about a number in another sentence.
    const isAskedFor =
      settled === 'byBalance'
        ? suspects.some((suspect) => verifies(sentenceAround(field, suspect)))
        : isVerification || (last.end > footer && verifies(field.skeleton.slice(footer)));
    return !hasSum || isAskedFor || !areAllExcused(field, suspects, settled);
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
