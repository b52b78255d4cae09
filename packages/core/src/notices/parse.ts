import type { CurrencyCode, Decimal } from '../money/index.ts';
import { FEWEST_INSTALMENTS, MOST_INSTALMENTS } from '../rows/index.ts';
import type { ClearedNotice } from './filter.ts';
import { kindOf, type PaymentKind } from './kind.ts';
import { find, mentions } from './lexicon.ts';
import { findParty, merchantOf, type Party } from './merchant.ts';
import { EVIDENCE } from './names.ts';
import type { Scan } from './scan.ts';
import { blank, cut } from './spans.ts';
import { amountOf, findTotal } from './total.ts';

export interface Payment {
  kind: PaymentKind;
  /** Positive, with its currency's decimals, or with two where the text names none. */
  amount: Decimal;
  currency: CurrencyCode | null;
  merchant: string | null;
  cardLast4: string | null;
  instalments: number | null;
}

function instalmentsIn(skeleton: string): number | null {
  const counts = find(skeleton, 'instalments').map((span) => Number(/\d+/.exec(cut(skeleton, span))));
  return counts.find((count) => count >= FEWEST_INSTALMENTS && count <= MOST_INSTALMENTS) ?? null;
}

/** A text's wording without the other party's name, so that a shop called Tomorrow announces nothing. */
function wordingOf(text: Scan, party: Party | undefined): string {
  return party?.text === text && party.name.evidence > EVIDENCE.none
    ? blank(text.rest, [party.name])
    : text.rest;
}

/** The payment that a notification reports as made, if it does. */
export function parseNotice(notice: ClearedNotice): Payment | null {
  const { title, body } = notice;
  const total = findTotal([title, body]);
  const amount = total && amountOf(total.sum);
  if (!total || !amount) return null;

  const sumEnd = total.text === body ? total.sum.end : 0;
  const footer = find(body.rest, 'footer').find(({ start }) => start >= sumEnd)?.start ?? body.rest.length;
  const party = findParty(notice, footer);
  const heading = wordingOf(title, party);
  const report = wordingOf(body, party).slice(0, footer);
  const whole = `${heading}\n${report}`;
  // Banks append offers and due dates to real payments, so those count only up to the sum's own sentence.
  const [restOfSentence = ''] = report.slice(sumEnd).split(/[.!?]\s/, 1);
  const opening = `${heading}\n${report.slice(0, sumEnd)}${restOfSentence}`;
  if (mentions(whole, 'declined', 'request') || mentions(opening, 'notNow', 'advert')) return null;

  const card = [...body.endings, ...title.endings].find(
    ({ of, digits }) => of === 'card' && digits.length >= 4,
  );
  const { sign, currency } = total.sum;
  const stated = kindOf(opening, sign);
  if (!stated && !mentions(opening, 'movement') && mentions(whole, 'notNow', 'advert')) return null;
  const looksLikePurchase =
    currency && party && (party.name.evidence === EVIDENCE.certain || card || mentions(whole, 'card'));
  const kind =
    stated ?? kindOf(whole, sign) ?? (mentions(whole, 'movement') || looksLikePurchase ? 'expense' : null);
  if (!kind) return null;

  return {
    kind,
    amount,
    currency,
    merchant: party ? merchantOf(party) : null,
    cardLast4: card?.digits.slice(-4) ?? null,
    instalments: kind === 'expense' ? instalmentsIn(whole) : null,
  };
}
