import { hasTransactions } from '@cardfold/core/ledger';
import { erase, put, type Account } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSurface, useAsk, useConfirm } from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { selectLedger } from '@/src/store/selectors/books';

interface AccountRemovalProps {
  account: Account;
  onArchived: () => void;
  onDeleted: () => void;
}

/** An account with transactions can only be archived. */
export function AccountRemoval({ account, onArchived, onDeleted }: AccountRemovalProps) {
  const { t } = useTranslation();
  const ask = useAsk();
  const confirm = useConfirm();
  const save = useSave();
  const inUse = useAppSelector((state) => hasTransactions(account.id, selectLedger(state)));

  const archive = async (archived: boolean) => {
    const done = t(archived ? 'accounts.wasArchived' : 'accounts.wasRestored');
    if (await save([put('account', { ...account, archived })], done)) onArchived();
  };

  const remove = async () => {
    if (inUse) {
      const choices = account.archived ? [] : [{ value: true, label: t('accounts.archive') }];
      if (await ask({ title: t('accounts.inUseTitle'), message: t('accounts.inUseMessage'), choices }))
        await archive(true);
      return;
    }
    const sure = await confirm({
      title: t('accounts.deleteTitle', { name: account.name }),
      message: t('accounts.deleteMessage'),
      action: t('common.delete'),
    });
    if (sure && (await save([erase('account', account)]))) onDeleted();
  };

  return (
    <ListSurface>
      <ListItem
        icon="archive"
        title={t(account.archived ? 'accounts.restore' : 'accounts.archive')}
        trailing={null}
        onPress={() => void archive(!account.archived)}
      />
      <ListItem
        icon="trash"
        tone="expense"
        title={t('common.delete')}
        trailing={null}
        onPress={() => void remove()}
      />
    </ListSurface>
  );
}
