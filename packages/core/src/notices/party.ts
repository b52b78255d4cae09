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
}

const AFTER_FIGURE = new RegExp(`${BLANK}[\\s.,;:•|"()-]{0,3}$`);
const CAPITALS = /[A-ZА-Я]{3}/;
const INFLECTED = new RegExp(`^${CASE_ENDING}`);
const BEFORE_FIGURE = new RegExp(`^[\\s.,;:•|"()-]{0,3}${BLANK}`);

function introductionOf({ rest }: Scan, name: Span): Party['introduced'] {
  const lead = before(rest, name);
  const tail = after(rest, name).replace(/^\./, '');
  const marked = INFLECTED.test(tail) || opensWith(tail, 'afterName');
  if (marked || closesWith(lead, 'at') || /(?:^| )@ ?$/.test(lead)) return 'surely';
  return closesWith(lead, 'toOrFrom') ? 'perhaps' : 'not';
}

/** Where a report's closing remarks begin. */
export function footerOf(text: Scan): number {
  const from = findTotal(text)?.sum.end ?? 0;
  return find(text.rest, 'footer').find(({ start }) => start >= from)?.start ?? text.rest.length;
}

function weightOf(party: Party, total: Span | undefined, balance: Span | undefined): number {
  const { shown, rest } = party.text;
  const written = cut(shown, party);
  const tail = after(shown, party);
  const inCapitals = CAPITALS.test(written);
  const alone = party.introduced === 'not' && !/[ */.]/.test(written);
  const signs: [boolean, number][] = [
    [party.introduced === 'surely', 10],
    [party.introduced === 'perhaps', 4],
    [inCapitals, 1],
    [!alone, 1],
    [AFTER_FIGURE.test(before(rest, party)), 1],
    [inCapitals && closesWith(before(rest, party), 'expense') && !opensWith(after(rest, party), 'card'), 3],
    [total !== undefined && party.start >= total.end, 1],
    [total !== undefined && Math.max(party.start - total.end, total.start - party.end) <= 3, 1],
    // One word before a figure is likelier its label, and one before small letters just opens a sentence.
    [alone && BEFORE_FIGURE.test(after(rest, party)) && party.end <= (total?.start ?? 0), -2],
    [alone && /^\.?[:=]/.test(tail) && (party.start > 0 || !inCapitals), -2],
    [
      alone && !inCapitals && /^ [a-zà-ÿа-я]/.test(tail) && !opensWith(after(rest, party), 'prose', 'done'),
      -2,
    ],
    [!hasCapital(written), -1],
    [written.length <= 2, -2],
    // Banks sign off after the balance.
    [balance !== undefined && party.start > balance.end, -4],
    [mentions(cut(rest, party), 'bank'), -5],
  ];
  return signs.reduce((weight, [present, worth]) => (present ? weight + worth : weight), 0);
}

/** The reader's own name, or their card's: "Dear Ann", "with your Sapphire card". */
const isReaders = (party: Party): boolean => closesWith(before(party.text.rest, party), 'notParty');

/** The likeliest of a text's names. */
export function partyIn(text: Scan): (Party & { weight: number }) | undefined {
  const total = findTotal(text)?.sum;
  const balance = total && text.sums.find(({ role, start }) => role === 'balance' && start > total.start);
  const footer = footerOf(text);
  return findNames(text)
    .filter(({ start }) => start < footer)
    .map(({ start, end }) => ({ start, end: Math.min(end, footer) }))
    .map((name) => ({ ...name, text, introduced: introductionOf(text, name) }))
    .filter((party) => party.introduced === 'surely' || !isReaders(party))
    .map((party) => ({ ...party, weight: weightOf(party, total, balance) }))
    .sort((a, b) => b.weight - a.weight || a.start - b.start)[0];
}

function partyInTitle(title: Scan, body: Scan): Party | undefined {
  const party = partyIn(title);
  if (!party) return undefined;
  const isSentence = title.sums.length > 0 || mentions(title.rest, 'expense', 'income', 'refund', 'movement');
  if (isSentence && party.introduced !== 'not') return party;
  const hasNoParty =
    mentions(body.rest, 'noParty') && body.sums.slice(1).every(({ role }) => role === 'balance');
  if (hasNoParty || mentions(title.rest, 'bank')) return undefined;
  return isSentence ? party : { text: title, start: 0, end: title.shown.length, introduced: 'not' };
}

/** Wallets put the other party in the title, where banks put their own name. */
export function findParty(title: Scan, body: Scan): Party | undefined {
  const inBody = partyIn(body);
  // Cash is taken out "in" a town, which is nobody.
  if (
    inBody?.introduced === 'perhaps' &&
    mentions(body.rest, 'cash') &&
    !CAPITALS.test(cut(body.shown, inBody))
  )
    return undefined;
  const inTitle = partyInTitle(title, body);
  if (!inBody || !inTitle) return inBody ?? inTitle;
  if (inBody.introduced === 'surely') return inBody;
  const titleIsSurer = inTitle.introduced !== 'not' || (title.sums.length > 0 && inBody.introduced === 'not');
  // On a shared card, a purchase also names who made it.
  const isBuyer =
    inBody.introduced === 'not' && / \D$/.test(cut(body.shown, inBody)) && mentions(body.rest, 'expense');
  return titleIsSurer || isBuyer || inBody.weight < 0 ? inTitle : inBody;
}
