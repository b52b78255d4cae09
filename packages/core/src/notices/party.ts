import { closesWith, mentions } from './lexicon.ts';
import { findNames } from './names.ts';
import type { Scan } from './scan.ts';
import { before, cut, type Span } from './spans.ts';
import { findTotal, footerOf } from './total.ts';
import { introductionOf, weightOf, type Introduced } from './weights.ts';
import { isInCapitals } from './words.ts';

/** Where a text names the other side of a payment. */
export interface Party extends Span {
  text: Scan;
  introduced: Introduced;
  weight: number;
}

const LEAST_WEIGHT = -2;

/** The likeliest of one text's names. */
export function partyIn(text: Scan): Party | undefined {
  const total = findTotal(text)?.sum;
  const balance = total && text.sums.find(({ role, start }) => role === 'balance' && start > total.start);
  const footer = footerOf(text);
  return findNames(text)
    .filter(({ start }) => start < footer)
    .map(({ start, end }) => ({ start, end: Math.min(end, footer) }))
    .map((name) => ({ ...name, introduced: introductionOf(text, name) }))
    .filter((name) => name.introduced === 'surely' || !closesWith(before(text.rest, name), 'notParty'))
    .map((name) => ({ ...name, text, weight: weightOf(text, name, total, balance) }))
    .filter(({ weight }) => weight >= LEAST_WEIGHT)
    .sort((a, b) => b.weight - a.weight || a.start - b.start)[0];
}

function partyInTitle(title: Scan, body: Scan): Party | undefined {
  const party = partyIn(title);
  const isSentence = title.sums.length > 0 || mentions(title.rest, 'payment');
  if (isSentence && party?.introduced !== 'not') return party;
  const hasOneSum = body.sums.slice(1).every(({ role }) => role === 'balance');
  if ((hasOneSum && mentions(body.rest, 'noParty')) || mentions(title.rest, 'bank')) return undefined;
  if (isSentence) return party;

  const ownWords = title.words.filter(({ known }) => !known).length;
  if (ownWords === 0) return undefined;
  // One word may well be the bank's own name, and a body with a verb would introduce any name that it held.
  const weight = (ownWords > 1 ? 2 : 0) + (mentions(body.rest, 'spent') ? 2 : 0);
  return { text: title, start: 0, end: title.shown.length, introduced: 'not', weight };
}

function isSomethingElse(party: Party): boolean {
  const { shown, rest, sums } = party.text;
  // On a shared card, a purchase also names who made it: "Elena P."
  const isPerson = / \D\.?$/.test(cut(shown, party)) && before(shown, party).endsWith(', ');
  const namesReward = sums.slice(1).some(({ end }) => end + 1 === party.start);
  return party.introduced === 'not' && ((isPerson && mentions(rest, 'expense')) || namesReward);
}

/** Wallets put the other party in the title, where banks put their own name. */
export function findParty(title: Scan, body: Scan): Party | undefined {
  const inBody = partyIn(body);
  const inTitle = partyInTitle(title, body);
  if (!inBody) return inTitle;
  const isDescriptor = isInCapitals(cut(body.shown, inBody));
  // Cash is taken out "in" a town, which is nobody.
  if (inBody.introduced === 'perhaps' && !isDescriptor && mentions(body.rest, 'cash')) return undefined;
  if (!inTitle || (isDescriptor && inBody.weight > 0 && inTitle.introduced === 'not')) return inBody;
  return inTitle.weight > inBody.weight || isSomethingElse(inBody) ? inTitle : inBody;
}
