import { mayWriteEntries } from '@cardfold/core/ledger';
import type { Account } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/hooks/use-store';
import { selectRoles } from '@/src/store/selectors/books';

/** What the user may do with an account, and if they can add nothing to it, why. */
export function useAccountAccess(account: Account | undefined) {
  const { t } = useTranslation();
  const role = useAppSelector((state) => selectRoles(state)[account?.id ?? ''] ?? null);
  const mayEdit = mayWriteEntries(role);
  const closedBecause = !mayEdit
    ? t('accounts.viewOnly')
    : account?.archived
      ? t('accounts.archivedNote')
      : null;
  return { isOwner: role === 'owner', mayEdit, mayAdd: closedBecause === null, closedBecause };
}
