import type { CurrencyCode, Decimal } from '../money/index.ts';
import { FEWEST_INSTALMENTS, MOST_INSTALMENTS } from '../rows/index.ts';
import type { ClearedNotice } from './filter.ts';
import { hasHappened } from './happened.ts';
import { kindOf, type PaymentKind } from './kind.ts';
import { find, mentions } from './lexicon.ts';
import { merchantOf } from './merchant.ts';
import { hasTimestamp } from './moments.ts';
import { findParty } from './party.ts';
import { cut } from './spans.ts';
import { amountOf, findTotal, statesBalance } from './total.ts';
import { wordingOf, type Wording } from './wording.ts';

export interface Payment {
  kind: PaymentKind;
  /** Positive, with its currency's decimals, or with two where the text names none. */
  amount: Decimal;
  currency: CurrencyCode | null;
  merchant: string | null;
  cardLast4: string | null;
  instalments: number | null;
}

function instalmentsIn({ whole, opening }: Wording): number | null {
  // An offer to split the purchase may follow it.
  const skeleton = mentions(whole, 'advert') ? opening : whole;
  const counts = find(skeleton, 'instalments').map((span) => Number(/\d+/.exec(cut(skeleton, span))));
  return counts.find((count) => count >= FEWEST_INSTALMENTS && count <= MOST_INSTALMENTS) ?? null;
}

/** The payment that a notification reports as made, if it does. */
export function parseNotice({ title, body }: ClearedNotice): Payment | null {
  const total = findTotal(title, body);
  const amount = total && amountOf(total.sum);
  if (!total || !amount) return null;

  const party = findParty(title, body);
  const wording = wordingOf(title, body, total.text === body ? total.sum.end : 0, party);
  const instalments = instalmentsIn(wording);
  const endings = [...body.endings, ...title.endings];
  const hasBalance = statesBalance(title, body);
  const isLedgerLine =
    endings.length > 0 || total.sum.sign !== null || hasBalance || hasTimestamp(body.shown);
  if (!hasHappened(wording, { party, hasBalance, isLedgerLine, isInInstalments: instalments !== null }))
    return null;

  const card = endings.find(({ of, lastDigits }) => of === 'card' && lastDigits.length >= 4);
  // A card, a sum and what is left can hardly be anything else.
  const kind = kindOf(wording, total.sum, party, isLedgerLine) ?? (card && hasBalance ? 'expense' : null);
  if (!kind) return null;

  return {
    kind,
    amount,
    currency: total.sum.currency,
    merchant: party ? merchantOf(party) : null,
    cardLast4: card?.lastDigits.slice(-4) ?? null,
    instalments: kind === 'expense' ? instalments : null,
  };
}
