import { closesWith, find, mentions, opensWith } from './lexicon.ts';
import { findNames } from './names.ts';
import type { Scan } from './scan.ts';
import { after, before, BLANK, cut, type Span } from './spans.ts';
import { findTotal } from './total.ts';
import { CASE_ENDING, hasCapital } from './words.ts';

/** Where a text names the other side of a payment. */
export interface Party extends Span {
  text: Scan;
  /** How the words around the name introduce it. */
  introduced: 'surely' | 'perhaps' | 'not';
  weight: number;
}

const AFTER_FIGURE = new RegExp(`${BLANK}[\\s.,;:•|"()-]{0,3}$`);
const SENTENCE_START = /(?:^|[.!?:|] |\n)$/;
const PAYMENT = ['expense', 'income', 'refund', 'movement'] as const;
const CAPITALS = /[A-ZА-Я]{3}/;
const INFLECTED = new RegExp(`^${CASE_ENDING}`);
const AFTER_OPENING_SUM = new RegExp(`^${BLANK}+ \\S\\S? $`);
const BEFORE_FIGURE = new RegExp(`^[\\s.,;:•|"()-]{0,3}${BLANK}`);

function introductionOf({ rest }: Scan, name: Span): Party['introduced'] {
  const lead = before(rest, name);
  const tail = after(rest, name).replace(/^[.-]/, '');
  const marked = INFLECTED.test(tail) || opensWith(tail, 'afterName');
  if (marked || closesWith(lead, 'at') || /(?:^| )@ ?$/.test(lead)) return 'surely';
  if (!closesWith(lead, 'toOrFrom')) return 'not';
  // "4,20 € im Café Glück" leaves no doubt.
  return AFTER_OPENING_SUM.test(lead) && !closesWith(lead, 'from') ? 'surely' : 'perhaps';
}

/** Where a report's closing remarks begin. */
export function footerOf(text: Scan): number {
  const from = findTotal(text)?.sum.end ?? 0;
  return find(text.rest, 'footer').find(({ start }) => start >= from)?.start ?? text.rest.length;
}

function weightOf(party: Omit<Party, 'weight'>, total: Span | undefined, balance: Span | undefined): number {
  const { shown, rest } = party.text;
  const written = cut(shown, party);
  const [lead, tail] = [before(rest, party), after(rest, party)];
  const inCapitals = CAPITALS.test(written);
  const besidePayment =
    closesWith(lead, ...PAYMENT) || (opensWith(tail, ...PAYMENT) && !/^ [A-ZА-Я]/.test(after(shown, party)));
  const alone = party.introduced === 'not' && !besidePayment && !/[ */.]\D/.test(written);
  const opensSentence = SENTENCE_START.test(lead) && /^\.? [a-zà-ÿа-я]/.test(after(shown, party));
  const isSubject = opensSentence && opensWith(tail.replace(/^\./, ''), 'toReader', 'done', 'prose');
  const signs: [boolean, number][] = [
    [party.introduced === 'surely', 10],
    [party.introduced === 'perhaps', 4],
    [isSubject && !alone, 5],
    [isSubject && alone && party.start === 0, 3],
    [besidePayment, inCapitals ? 3 : 2],
    [inCapitals, 1],
    [!alone, 1],
    [AFTER_FIGURE.test(lead), 1],
    [total !== undefined && party.start >= total.end, 1],
    [total !== undefined && Math.max(party.start - total.end, total.start - party.end) <= 3, 1],
    // Card networks write SHOP>TOWN.
    [/^["' ]{0,2}>/.test(tail), 3],
    // One word before a figure is likelier its label, and one that opens a sentence has its capital anyway.
    [alone && BEFORE_FIGURE.test(tail) && party.end <= (total?.start ?? 0), -2],
    [alone && /^\.?[:=]/.test(tail) && party.start > 0, -2],
    [alone && !inCapitals && opensSentence && !isSubject, -4],
    [
      alone &&
        !inCapitals &&
        SENTENCE_START.test(lead) &&
        /^ ?!|^, [a-zа-я]/.test(after(shown, party)) &&
        !mentions(tail.slice(0, 16), 'card'),
      -4,
    ],
    [!hasCapital(written), -1],
    [
      !written.includes(' ') &&
        opensWith(tail, 'card') &&
        !AFTER_FIGURE.test(lead) &&
        party.introduced === 'not',
      -5,
    ],
    [alone && mentions(cut(rest, party), 'reference'), -5],
    [/^\D\D?$/.test(written), -2],
    // Banks sign off after the balance.
    [
      balance !== undefined && party.start > balance.end,
      party.introduced === 'perhaps' && !/: ?$/.test(lead) ? -6 : -4,
    ],
    [mentions(cut(rest, party), 'bank'), -5],
  ];
  return signs.reduce((weight, [present, worth]) => (present ? weight + worth : weight), 0);
}

/** The reader's own name, or their card's: "Dear Ann", "with your Sapphire card". */
const isReaders = (party: Span & { text: Scan }): boolean =>
  closesWith(before(party.text.rest, party), 'notParty');

/** The likeliest of a text's names. */
export function partyIn(text: Scan): Party | undefined {
  const total = findTotal(text)?.sum;
  const balance = total && text.sums.find(({ role, start }) => role === 'balance' && start > total.start);
  const footer = footerOf(text);
  return findNames(text)
    .filter(({ start }) => start < footer)
    .map(({ start, end }) => ({ start, end: Math.min(end, footer) }))
    .map((name) => ({ ...name, text, introduced: introductionOf(text, name) }))
    .filter((party) => party.introduced === 'surely' || !isReaders(party))
    .map((party) => ({ ...party, weight: weightOf(party, total, balance) }))
    .filter(({ weight }) => weight > -3)
    .sort((a, b) => b.weight - a.weight || a.start - b.start)[0];
}

function partyInTitle(title: Scan, body: Scan): Party | undefined {
  const party = partyIn(title);
  if (!party) return undefined;
  const isSentence = title.sums.length > 0 || mentions(title.rest, ...PAYMENT);
  if (isSentence && party.introduced !== 'not') return party;
  const hasNoParty =
    mentions(body.rest, 'noParty') && body.sums.slice(1).every(({ role }) => role === 'balance');
  if (hasNoParty || mentions(title.rest, 'bank')) return undefined;
  if (isSentence) return party;
  // One word may well be the bank's own name. Several, none of them "bank", seldom are.
  const isLong = title.words.filter(({ known }) => !known).length > 1;
  // A full sentence would have introduced a name of its own.
  const weight = (isLong ? 2 : 0) + (mentions(body.rest, 'spent') ? 2 : 0);
  return { text: title, start: 0, end: title.shown.length, introduced: 'not', weight };
}

function isSomethingElse(party: Party): boolean {
  const { shown, rest, sums } = party.text;
  const written = cut(shown, party);
  // On a shared card, a purchase also names who made it: "Elena P."
  const isBuyer = / \D\.?$/.test(written) && before(shown, party).endsWith(', ') && mentions(rest, 'expense');
  const isReward = sums.slice(1).some(({ end }) => end + 1 === party.start) && !CAPITALS.test(written);
  return party.introduced === 'not' && (isBuyer || isReward);
}

/** Wallets put the other party in the title, where banks put their own name. */
export function findParty(title: Scan, body: Scan): Party | undefined {
  const inBody = partyIn(body);
  const inTitle = partyInTitle(title, body);
  if (!inBody) return inTitle;
  const inCapitals = CAPITALS.test(cut(body.shown, inBody));
  // Cash is taken out "in" a town, which is nobody.
  if (inBody.introduced === 'perhaps' && !inCapitals && mentions(body.rest, 'cash')) return undefined;
  if (!inTitle || (inCapitals && inBody.weight > 0 && inTitle.introduced === 'not')) return inBody;
  return inTitle.weight > inBody.weight || isSomethingElse(inBody) ? inTitle : inBody;
}
