import { isCard, positionOf } from '@cardfold/core/cards';
import { balanceOf } from '@cardfold/core/ledger';
import type { Account, Id } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import type { Choice } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import { selectBooks, selectMemberNames } from '@/src/store/selectors/books';
import { selectToday } from '@/src/store/selectors/user';
import { AccountTile } from './account-look';

/** Accounts as a `ChoicePanel` or `FormChoice` lists them, each with what it can spend and, if not the user's, its owner. */
export function useAccountChoices(accounts: readonly Account[]): Choice<Id>[] {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const { money } = useFormats();
  const { ledger, userId } = useAppSelector(selectBooks);
  const names = useAppSelector(selectMemberNames);
  return accounts.map((account) => ({
    value: account.id,
    label: account.name,
    detail: [
      isCard(account)
        ? t('cards.amountAvailable', {
            amount: money(positionOf(account, ledger, today).available, account.currency),
          })
        : money(balanceOf(account, ledger), account.currency),
      account.ownerId !== userId && names[account.ownerId ?? ''],
    ]
      .filter(Boolean)
      .join(' · '),
    leading: <AccountTile account={account} size={40} />,
  }));
}
