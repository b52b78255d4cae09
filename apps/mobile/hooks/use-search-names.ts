import type { Id } from '@cardfold/core/rows';
import { selectAccounts } from '@/src/store/selectors/books';
import { useCategories } from './use-categories';
import { useAppSelector } from './use-store';

/** The names of accounts and categories by id, which a search of entries also looks through. */
export function useSearchNames(): Record<Id, string> {
  const accounts = useAppSelector(selectAccounts).map(({ id, name }) => [id, name] as const);
  const categories = useCategories().all.map(({ id, label }) => [id, label] as const);
  return Object.fromEntries([...accounts, ...categories]);
}
