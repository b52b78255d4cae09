import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EntryList } from '@/components/transactions/entry-list';
import { FilterBar } from '@/components/transactions/filter-bar';
import { filterOf, type FilterParams } from '@/components/transactions/filter-params';
import { EmptyNotice, Page, SearchBox } from '@/components/ui';
import { SPACE } from '@/constants/theme';

export function TransactionsPage({ route: { params } }: StaticScreenProps<FilterParams | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // What is searched for stays out of the address, and so out of the browser's history.
  const [query, setQuery] = useState('');
  const searched = useDeferredValue(query);
  const [own, setOwn] = useState(JSON.stringify(params));
  const [seen, setSeen] = useState(params);
  if (params !== seen) {
    setSeen(params);
    // A link from a report must show exactly its rows, whatever was searched for before.
    if (JSON.stringify(params) !== own) setQuery('');
  }

  const filter = filterOf(params);
  const narrowed = searched !== '' || Object.values(filter).some(Boolean);
  const setParams = (next: FilterParams) => {
    setOwn(JSON.stringify(next));
    navigation.dispatch(CommonActions.replaceParams(next));
  };
  const clear = () => {
    setQuery('');
    setParams({});
  };

  return (
    <Page fixed title={t('places.Transactions')}>
      <View style={styles.search}>
        <SearchBox label={t('transactions.search')} value={query} onChangeText={setQuery} />
      </View>
      <FilterBar
        filter={filter}
        onChange={(change) => setParams({ ...params, ...change })}
        onClear={narrowed ? clear : undefined}
      />
      <EntryList
        filter={{ ...filter, query: searched }}
        empty={
          narrowed ? (
            <EmptyNotice
              icon="search"
              title={t('common.noMatches')}
              message={t('transactions.noMatchesMessage')}
              action={{ label: t('transactions.showAll'), onPress: clear }}
            />
          ) : (
            <EmptyNotice
              icon="receipt"
              title={t('transactions.emptyTitle')}
              message={t('transactions.emptyMessage')}
              action={{ label: t('transactions.addFirst'), onPress: () => navigation.navigate('Entry') }}
            />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACE.gutter } });
