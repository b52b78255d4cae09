import { areAllExplained, findSuspects } from './codes.ts';
import { find, mentions } from './lexicon.ts';
import { tidy } from './normalise.ts';
import { scan, type Scan } from './scan.ts';
import { blank } from './spans.ts';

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

function namesSecret(skeleton: string): boolean {
  return mentions(blank(skeleton, find(skeleton, 'lookAlike')), 'secret', 'secrecy');
}

function holdsCode(fields: Scan[], whole: string): boolean {
  const asksToType = mentions(whole, 'entering');
  const verifies = mentions(whole, 'verifying');
  // What is to be typed may be all letters, or pass for a date or a card's ending.
  if (asksToType && verifies) return true;
  const isPlainReport = !asksToType && !verifies && fields.some(({ sums }) => sums.length > 0);
  return fields.some((field) => {
    const suspects = findSuspects(field);
    return isPlainReport ? !areAllExplained(field, suspects) : suspects.length > 0;
  });
}

/** Gives null for a notification that may hold a password or code. When unsure, it drops. */
export function filterNotice({ title, text, others = [] }: Notice): ClearedNotice | null {
  // Android repeats one text in several fields, which must not count against its length.
  const extras = [...new Set(others)].filter((other) => other !== title && other !== text);
  if ([title, text, ...extras].join('').length > LONGEST_TEXT) return null;

  const notice = { title: scan(tidy(title)), body: scan(tidy(text)) };
  const fields = [notice.title, notice.body, ...extras.map((extra) => scan(tidy(extra)))];
  const whole = fields.map(({ skeleton }) => skeleton).join('\n');
  return namesSecret(whole) || holdsCode(fields, whole) ? null : (notice as ClearedNotice);
}
