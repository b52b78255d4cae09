import { digitsIn } from './codes.ts';
import type { ClearedNotice } from './filter.ts';
import { mentions } from './lexicon.ts';
import { EVIDENCE, findName, type Name } from './names.ts';
import type { Scan } from './scan.ts';
import { cut } from './spans.ts';

export interface Party {
  text: Scan;
  name: Name;
}

const MOST_DIGITS = 2;
const LONGEST_NAME = 60;

function partyInTitle(title: Scan, body: Scan): Party | undefined {
  const name = findName(title, title.shown.length);
  if (!name) return undefined;
  const isSentence = title.sums.length > 0 || mentions(title.rest, 'expense', 'income', 'refund', 'movement');
  if (isSentence && name.evidence > EVIDENCE.none) return { text: title, name };
  if (mentions(title.rest, 'bank') || mentions(body.rest, 'noParty')) return undefined;
  return {
    text: title,
    name: isSentence ? name : { start: 0, end: title.shown.length, evidence: EVIDENCE.none },
  };
}

/** The other party. Wallets put it in the title, where banks put their own name. */
export function findParty({ title, body }: ClearedNotice, bodyEnd: number): Party | undefined {
  const name = findName(body, bodyEnd);
  const titled = partyInTitle(title, body);
  return name && name.evidence >= (titled?.name.evidence ?? 0) ? { text: body, name } : titled;
}

/** The second wall: a code that passed for a shop's number goes no further. 7-Eleven and O2 stay whole. */
export function merchantOf({ text, name }: Party): string | null {
  const written = cut(text.shown, name);
  const endsInInitial = /[ .]\D$/.test(written) && text.shown[name.end] === '.';
  const words = (endsInInitial ? `${written}.` : written).replace(/["«»]/g, '').split(/\s|(?=\*)/);
  const kept = digitsIn(written) > MOST_DIGITS ? words.filter((word) => digitsIn(word) === 0) : words;
  const merchant = kept.join(' ').slice(0, LONGEST_NAME);
  return merchant.replace(/^[ &+*/#-]+|[ &+*/#-]+$/g, '') || null;
}
