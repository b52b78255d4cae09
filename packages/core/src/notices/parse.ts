import type { CurrencyCode, Decimal } from '../money/index.ts';
import { FEWEST_INSTALMENTS, MOST_INSTALMENTS } from '../rows/index.ts';
import type { ClearedNotice } from './filter.ts';
import { hasHappened } from './happened.ts';
import { kindOf, type PaymentKind } from './kind.ts';
import { find, mentions } from './lexicon.ts';
import { merchantOf } from './merchant.ts';
import { reportOf, type Report } from './report.ts';
import { cut } from './spans.ts';
import { amountOf } from './total.ts';

export interface Payment {
  kind: PaymentKind;
  /** Positive, with its currency's decimals, or with two where the text names none. */
  amount: Decimal;
  currency: CurrencyCode | null;
  merchant: string | null;
  cardLast4: string | null;
  instalments: number | null;
}

function instalmentsIn({ wording, opening }: Report): number | null {
  // An offer to split the purchase may follow it.
  const skeleton = mentions(wording, 'advert') ? opening : wording;
  const counts = find(skeleton, 'instalments').map((span) => Number(/\d+/.exec(cut(skeleton, span))));
  return counts.find((count) => count >= FEWEST_INSTALMENTS && count <= MOST_INSTALMENTS) ?? null;
}

/** The payment that a notification reports as made, if it does. */
export function parseNotice(notice: ClearedNotice): Payment | null {
  const report = reportOf(notice);
  if (!report || !hasHappened(report)) return null;

  const endings = [...notice.body.endings, ...notice.title.endings];
  const card = endings.find(({ of, lastDigits }) => of === 'card' && lastDigits.length >= 4);
  // A card, a sum and what is left can hardly be anything else.
  const kind = kindOf(report) ?? (endings.length > 0 && report.hasBalance ? 'expense' : null);
  const amount = amountOf(report.total);
  if (!kind || !amount) return null;

  return {
    kind,
    amount,
    currency: report.total.currency,
    merchant: report.party ? merchantOf(report.party) : null,
    cardLast4: card?.lastDigits.slice(-4) ?? null,
    instalments: kind === 'expense' ? instalmentsIn(report) : null,
  };
}
