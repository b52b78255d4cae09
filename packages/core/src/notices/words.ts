import { find } from './lexicon.ts';
import { LETTERS } from './normalise.ts';
import type { Scan } from './scan.ts';
import { blank, cut, spansOf, type Span } from './spans.ts';
import type { Topic } from './vocabulary/topics.ts';

export interface Word extends Span {
  shown: string;
  /** Part of what banks say around names. */
  known: boolean;
}

// prettier-ignore
const BANK_TALK: Topic[] = [
  'card', 'account', 'number', 'endsIn', 'endingAfter', 'phone', 'balance', 'extra', 'each', 'instalments',
  'refund', 'cancelled', 'income', 'expense', 'movement', 'noParty', 'declined', 'at', 'toOrFrom',
  'afterName', 'joiner', 'prose',
];

const PART = `[${LETTERS}\\d]+`;
const WORD = new RegExp(`${PART}(?:(?:[-.*/&_+@]|'(?!(?:n?[dt][ae](?:n|ki)?|[yn]?[ae])\\b))${PART})*`, 'g');
const INITIALS = /^.(?:\..)+$/;
const UNREAD = new RegExp(`[${LETTERS}\\d]`);

/** The words outside a text's figures. "AMZN.com/bill" is one, and a Turkish case ending is its own. */
export function wordsOf({ shown, rest }: Scan): Word[] {
  const unknown = BANK_TALK.reduce((text, topic) => blank(text, find(rest, topic)), rest);
  return spansOf(WORD, rest).map((span) => ({
    ...span,
    shown: cut(shown, span),
    known: !UNREAD.test(cut(unknown, span)) && !INITIALS.test(cut(rest, span)),
  }));
}

export const hasCapital = (text: string): boolean => text !== text.toLowerCase();
