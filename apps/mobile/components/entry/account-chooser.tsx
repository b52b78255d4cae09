import type { Id } from '@cardfold/core/rows';
import { useAccountChoices } from '@/components/accounts/use-account-choices';
import { ChoicePanel } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectWritableAccounts } from '@/src/store/selectors/books';

interface AccountChooserProps {
  title: string;
  value: Id | null;
  onChoose: (id: Id) => void;
  onClose: () => void;
}

/** Offers only the accounts that the user may add entries to. */
export function AccountChooser(props: AccountChooserProps) {
  return <ChoicePanel {...props} choices={useAccountChoices(useAppSelector(selectWritableAccounts))} />;
}
