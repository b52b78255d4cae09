import { isDay } from '@cardfold/core/calendar';
import type { EntryFilter } from '@cardfold/core/ledger';
import { useNavigation } from '@react-navigation/native';

/** A filter as the address holds it. Lists of ids are joined by commas. */
export type FilterParams = Partial<
  Record<'accounts' | 'categories' | 'type' | 'from' | 'to' | 'member', string>
>;

export const FILTER_TYPES = ['spending', 'income', 'transfer'] as const;

const dayOrNothing = (text: string | undefined) => (text && isDay(text) ? text : undefined);

export const filterOf = (params: FilterParams = {}): EntryFilter => ({
  accountIds: params.accounts?.split(','),
  categoryIds: params.categories?.split(','),
  type: FILTER_TYPES.find((type) => type === params.type),
  from: dayOrNothing(params.from),
  to: dayOrNothing(params.to),
  memberId: params.member,
});

/** Opens Transactions on exactly the rows that pass a filter. */
export function useShowEntries() {
  const navigation = useNavigation();
  return ({ accountIds, categoryIds, type, from, to, memberId }: Omit<EntryFilter, 'query'>): void => {
    const params = {
      accounts: accountIds?.join(),
      categories: categoryIds?.join(),
      type,
      from,
      to,
      member: memberId,
    };
    navigation.navigate('Tabs', { screen: 'Transactions', params }, { pop: true });
  };
}
