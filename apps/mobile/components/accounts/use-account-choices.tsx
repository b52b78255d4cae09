import { balanceOf } from '@cardfold/core/ledger';
import type { Account, Id } from '@cardfold/core/rows';
import type { Choice } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import { selectBooks, selectMemberNames } from '@/src/store/selectors/books';
import { AccountTile } from './account-look';

/** Accounts as a `ChoicePanel` or `FormChoice` lists them, each with its balance and, if not the user's, its owner. */
export function useAccountChoices(accounts: readonly Account[]): Choice<Id>[] {
  const { money } = useFormats();
  const { ledger, userId } = useAppSelector(selectBooks);
  const names = useAppSelector(selectMemberNames);
  return accounts.map((account) => ({
    value: account.id,
    label: account.name,
    detail: [
      money(balanceOf(account, ledger), account.currency),
      account.ownerId !== userId && names[account.ownerId ?? ''],
    ]
      .filter(Boolean)
      .join(' · '),
    leading: <AccountTile account={account} size={40} />,
  }));
}
