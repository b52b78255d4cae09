import { isCard, positionOf, type Card, type Position } from '@cardfold/core/cards';
import type { Id } from '@cardfold/core/rows';
import { useSyncedAccount } from '@/components/accounts/use-synced-account';
import { useAppSelector } from '@/hooks/use-store';
import { selectLedger } from '@/src/store/selectors/books';
import { selectToday } from '@/src/store/selectors/user';

export function useCard(id: Id | undefined): Card | undefined {
  const account = useSyncedAccount(id);
  return account && isCard(account) ? account : undefined;
}

export function usePosition(card: Card): Position {
  const ledger = useAppSelector(selectLedger);
  const today = useAppSelector(selectToday);
  return positionOf(card, ledger, today);
}
