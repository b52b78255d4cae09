import { closesWith, mentions, opensWith } from './lexicon.ts';
import type { Scan } from './scan.ts';
import { after, before, BLANK, cut, type Span } from './spans.ts';
import { CASE_ENDING, hasCapital, isInCapitals } from './words.ts';

/** Whether the words around a name present it as the other party. */
export type Introduced = 'surely' | 'perhaps' | 'not';

const AFTER_FIGURE = new RegExp(`${BLANK}[\\s.,;:•|"()-]{0,3}$`);
const BEFORE_FIGURE = new RegExp(`^[\\s.,;:•|"()-]{0,3}${BLANK}`);
const AFTER_OPENING_SUM = new RegExp(`^${BLANK}+ \\S\\S? $`);
const SENTENCE_START = /(?:^|[.!?:|] |\n)$/;
const INFLECTED = new RegExp(`^${CASE_ENDING}`);

export function introductionOf({ rest }: Scan, name: Span): Introduced {
  const lead = before(rest, name);
  const tail = after(rest, name).replace(/^[.-]/, '');
  const labelFollows = /^ \S+:/.test(tail);
  if (INFLECTED.test(tail) || (opensWith(tail, 'afterName') && !labelFollows)) return 'surely';
  if (closesWith(lead, 'at') || /(?:^| )@ ?$/.test(lead)) return 'surely';
  if (!closesWith(lead, 'toOrFrom')) return 'not';
  // "4,20 € im Café Glück" leaves no doubt.
  return AFTER_OPENING_SUM.test(lead) && !closesWith(lead, 'from') ? 'surely' : 'perhaps';
}

type Sign = [present: boolean, worth: number];

const sumOfSigns = (signs: Sign[]): number =>
  signs.reduce((sum, [present, worth]) => (present ? sum + worth : sum), 0);

/** One word that nothing introduces may have its capital for another reason. */
function doubtsAboutLoneWord({ shown, rest }: Scan, name: Span, total: Span | undefined): Sign[] {
  const tail = after(rest, name);
  const labelsFigure =
    BEFORE_FIGURE.test(tail) &&
    !before(rest, name).endsWith(': ') &&
    name.end <= (total?.start ?? 0) &&
    !(name.start === 0 && mentions(tail, 'done'));
  const labelsText = /^\.?[:=]/.test(tail) && name.start > 0;
  const opensSentence = SENTENCE_START.test(before(rest, name)) && !isInCapitals(cut(shown, name));
  const opensProse = opensSentence && /^ ?!|^[.,]? [a-zà-ÿа-я]/.test(after(shown, name));
  return [
    [labelsFigure, -2],
    [labelsText, -2],
    [
      opensProse &&
        !opensWith(tail, 'toReader', 'done', 'prose', 'account') &&
        !mentions(tail.slice(0, 16), 'card'),
      -4,
    ],
    [mentions(cut(rest, name), 'reference'), -5],
  ];
}

/** How likely a name is to be the other party's, given the sum that moved and the balance after it. */
export function weightOf(
  text: Scan,
  name: Span & { introduced: Introduced },
  total?: Span,
  balance?: Span,
): number {
  const { shown, rest } = text;
  const [written, lead, tail] = [cut(shown, name), before(rest, name), after(rest, name)];
  const goesOnInSmallLetters = /^\.? [a-zà-ÿа-я]/.test(after(shown, name));
  const isBesidePayment = closesWith(lead, 'payment') || (goesOnInSmallLetters && opensWith(tail, 'payment'));
  const isLone = name.introduced === 'not' && !isBesidePayment && !/[ */.]\D/.test(written);
  const hasVerb =
    goesOnInSmallLetters && opensWith(tail.replace(/^\./, ''), 'toReader', 'done', 'prose', 'account');
  const isSubject = hasVerb && (isLone ? name.start === 0 : SENTENCE_START.test(lead));
  const mayBeOwn =
    name.introduced === 'not' ||
    (goesOnInSmallLetters && closesWith(lead, 'from') && !mentions(rest, 'refund', 'income'));
  const namesCard = mayBeOwn && !written.includes(' ') && opensWith(tail, 'card');
  const namesWalletCard = after(shown, name).startsWith(' ••');
  const isSignOff = balance !== undefined && name.start > balance.end;
  // A bank signs at either end of its text. In the middle, PAY.EXAMPLE.COM is a shop.
  const isDescriptor = isInCapitals(written) && name.introduced === 'not' && name.start > 0 && !isSignOff;
  const isCardholder = /^[A-Z]+ [A-Z]+$/.test(written) && text.endings[0]?.end === name.start - 1;

  return sumOfSigns([
    [name.introduced === 'surely', 10],
    [name.introduced === 'perhaps', isSignOff && !/: ?$/.test(lead) ? 2 : 4],
    [isSubject, isLone ? 3 : 5],
    [isBesidePayment, isInCapitals(written) ? 3 : 2],
    // Card networks write SHOP>TOWN.
    [/^["' ]{0,2}>/.test(tail), 3],
    [isInCapitals(written), 1],
    [!isLone, 1],
    [AFTER_FIGURE.test(lead), 1],
    [total !== undefined && name.start >= total.end, 1],
    [total !== undefined && Math.max(name.start - total.end, total.start - name.end) <= 3, 1],
    [total !== undefined && balance !== undefined && name.start >= total.end && !isSignOff, 0.5],
    [!hasCapital(written), -1],
    [/^\D\D?$/.test(written), BEFORE_FIGURE.test(tail) ? -4 : -2],
    [/ ["«„“] ?$/.test(lead) && closesWith(lead.replace(/["«„“] ?$/, ''), 'memo'), -5],
    // "With Sapphire ••4417"
    [namesWalletCard && !isBesidePayment && !isInCapitals(written), -6],
    [isSignOff, -4],
    [namesCard && !AFTER_FIGURE.test(lead), -5],
    [mentions(cut(rest, name), 'bank'), isDescriptor ? -2 : -5],
    [isCardholder, -1.5],
    [name.introduced === 'perhaps' && /^ [BБ]/.test(after(shown, name)) && opensWith(tail, 'bank'), -3],
    ...(isLone ? doubtsAboutLoneWord(text, name, total) : []),
  ]);
}
