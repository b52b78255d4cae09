import type { Account, Id } from '@cardfold/core/rows';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccountsById } from '@/src/store/selectors/books';

/** Nothing until the device's first sync is over, so that no figure is made from half a ledger. */
export const useSyncedAccount = (id: Id | undefined): Account | undefined =>
  useAppSelector((state) => (state.replica.complete ? selectAccountsById(state)[id ?? ''] : undefined));
