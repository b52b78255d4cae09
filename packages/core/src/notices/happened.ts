import { mentions } from './lexicon.ts';
import type { Party } from './party.ts';
import type { Wording } from './wording.ts';

export interface Evidence {
  party: Party | undefined;
  /** The text shows a card or account, a balance, a sign or a timestamp, as a ledger's line does. */
  isLedgerLine: boolean;
  hasBalance: boolean;
  isInInstalments: boolean;
}

function isRuledOut(
  { whole, opening, strangeWords }: Wording,
  { party, hasBalance, isLedgerLine, isInInstalments }: Evidence,
): boolean {
  // Once the opening has said "you paid", a later "not" or "review" is about something else.
  if (mentions(mentions(opening, 'spent', 'received') ? opening : whole, 'declined', 'request')) return true;
  if (mentions(opening, 'advert') && !hasBalance && !(isLedgerLine && mentions(opening, 'done'))) return true;
  if (/(?:^|\n)[^•|\n]*\?/.test(opening) && !hasBalance) return true;
  const isNamed = party !== undefined && party.introduced !== 'not';
  // Instalments lie ahead, but their purchase has been made.
  if (isInInstalments && isNamed) return false;
  if (mentions(opening, 'notNow')) return true;
  const isCarriedOut = mentions(opening, 'done') && (isNamed || isLedgerLine || strangeWords <= 1);
  if (mentions(opening, 'scheduled') && !isCarriedOut) return true;
  const sumsUp = mentions(opening, 'period', 'month') && !mentions(opening, 'noParty', 'income', 'refund');
  return (
    sumsUp &&
    party?.introduced !== 'surely' &&
    !(isLedgerLine && party && party.weight > 0) &&
    !mentions(opening, 'movement')
  );
}

/** Whether money has moved. No list of adverts is complete, so a text must also read like a report. */
export function hasHappened(wording: Wording, evidence: Evidence): boolean {
  if (isRuledOut(wording, evidence)) return false;
  const { whole, opening, strangeWords } = wording;
  const introduced = evidence.party?.introduced ?? 'not';
  if (mentions(opening, 'done', 'toReader'))
    return (
      evidence.isLedgerLine ||
      strangeWords <= (introduced === 'not' && !mentions(opening, 'received') ? 2 : 5)
    );
  if (evidence.isLedgerLine) return true;
  return introduced === 'surely'
    ? strangeWords <= 1
    : strangeWords <= (evidence.party ? 1 : 0) && !mentions(whole, 'notNow', 'scheduled');
}
