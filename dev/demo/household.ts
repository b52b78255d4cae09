import type { Day } from '@cardfold/core/calendar';
import { put, type Account, type Change, type Transaction } from '@cardfold/core/rows';
import { accountsFor } from './accounts.ts';
import { cardPayments, instalmentPlans } from './cards.ts';
import { goals, notes, reminders } from './planning.ts';
import { ownerEntries, partnerEntries } from './spending.ts';
import { yearUpTo } from './year.ts';

interface Person {
  accounts: Account[];
  shared: Account[];
  /** Everything else that they wrote, as the groups of one push. */
  edits: Change[][];
}

const asEdit = (entries: Transaction[]) => entries.map((entry) => put('transaction', entry));

/** An invented couple's year, up to today. */
export function demoHousehold(today: Day): { owner: Person; partner: Person } {
  const year = yearUpTo(today);
  const accounts = accountsFor(year);
  const { partnerDebit, partnerSavings, ...ownerAccounts } = accounts;

  const byOwner = ownerEntries(year, accounts);
  const byPartner = partnerEntries(year, accounts);
  const plans = instalmentPlans(year, accounts);
  const instalments = plans.flat().flatMap(({ kind, row }) => (kind === 'transaction' ? [row] : []));
  const entries = [...byOwner, ...byPartner, ...instalments];

  return {
    owner: {
      accounts: Object.values(ownerAccounts),
      shared: [accounts.household, accounts.family],
      edits: [
        asEdit(byOwner),
        ...plans,
        asEdit(cardPayments(year, accounts, entries)),
        reminders(year, accounts),
        ...goals(year),
        notes(year, entries),
      ],
    },
    partner: { accounts: [partnerDebit, partnerSavings], shared: [partnerDebit], edits: [asEdit(byPartner)] },
  };
}
