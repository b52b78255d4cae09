import { SAYABLE, VOWELLESS } from './codes.ts';
import { closesWith, find, mentions } from './lexicon.ts';
import type { Scan } from './scan.ts';
import { after, before, blank, BLANK, cut, spansOf, type Span } from './spans.ts';
import type { Word } from './words.ts';

const SHAPES = /\b(?:\d\d-\d\d-\d\d|\d{4,12}|[A-Z]{3,}-?[A-Z]+|[A-Za-z][a-z]+[A-Z\d]\w*)\b/g;
const WITH_SYMBOL = /[a-z][!?$%&@#]\d|\d[!?$&@#][a-z]|[a-z][!$%#][a-z]/;
const PRESENTS = /(?::| is| are| ist| lautet| est| -) ?$/;
const SENTENCE_END = /^(?:[.!]?$|[.!]\s|\n)/;
const FOUR_IN_A_ROW = new RegExp(`(?:${BLANK}{1,8}[\\s,-]{1,3}){3}${BLANK}`);

/** "Four eight two nine". */
export const spellsOutCode = ({ skeleton }: Scan): boolean =>
  FOUR_IN_A_ROW.test(blank(skeleton, find(skeleton, 'digit')));

function isShapedAsCode({ shown, skeleton, rest, sums }: Scan, span: Span): boolean {
  const isSum = sums.some(({ start, end, currency }) => currency && start <= span.start && span.start < end);
  if (isSum || mentions(cut(rest, span), 'bank', 'card', 'prose')) return false;
  const [lead, written] = [before(skeleton, span), cut(skeleton, span)];
  // In KEY FOOD, the first word is no cue.
  const goesOnWithName = !/\d/.test(written) && /[A-Z] $/.test(before(shown, span));
  if (closesWith(lead, 'verifying') && !goesOnWithName) return true;
  if (sums.length > 0) return false;
  const isGibberish =
    /^\D{5,}$/.test(written) && !SAYABLE.test(written) && !closesWith(lead, 'at', 'to', 'from');
  return isGibberish || /^\d\d-/.test(written) || PRESENTS.test(lead);
}

function isWordAsCode({ skeleton, sums }: Scan, word: Word): boolean {
  if (word.known) return false;
  const lead = before(skeleton, word);
  if (VOWELLESS.test(cut(skeleton, word))) return !closesWith(lead, 'at', 'to', 'from');
  if (!SENTENCE_END.test(after(skeleton, word))) return false;
  if (/^\d{3}$/.test(word.shown) && / (?:with|mit|avec) $/.test(lead)) return true;
  if (sums.length === 0) return PRESENTS.test(lead) && word.end >= skeleton.length - 1;
  return /: ?$/.test(lead) && closesWith(lead, 'verifying');
}

/** What is innocent in a report, and a code in a text that verifies: 12-04-27, QXZPLM, Birne42. */
export const holdsDisguisedCode = (text: Scan): boolean =>
  mentions(text.skeleton, 'word') ||
  (text.sums.length === 0 && WITH_SYMBOL.test(text.skeleton)) ||
  spansOf(SHAPES, text.shown).some((span) => isShapedAsCode(text, span)) ||
  text.words.some((word) => isWordAsCode(text, word));
