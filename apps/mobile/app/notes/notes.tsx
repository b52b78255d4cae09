import { findNotes } from '@cardfold/core/notes';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NoteCard } from '@/components/notes/note-card';
import { Banner, EmptyNotice, IconButton, Page, SearchBox, Stack } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import { selectTables } from '@/src/store/selectors/books';

/** With `transactionId`, only the notes that are linked to that entry. */
export function NotesPage({ route }: StaticScreenProps<{ transactionId?: string } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const transactionId = route.params?.transactionId;
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const notes = findNotes(
    useAppSelector((state) => selectTables(state).note),
    { query, transactionId },
  );
  const add = () => navigation.navigate('Note', { transactionId });

  return (
    <Page
      fixed
      title={t('places.Notes')}
      actions={<IconButton filled icon="add" label={t('notes.newTitle')} onPress={add} />}
    >
      <Stack style={styles.inset}>
        {(notes.length > 0 || query !== '') && (
          <SearchBox label={t('notes.search')} value={typed} onChangeText={setTyped} />
        )}
        {transactionId !== undefined && (
          <Banner
            icon="link"
            message={t('notes.onlyLinked')}
            action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Notes', {}) }}
          />
        )}
      </Stack>
      <FlashList
        data={notes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NoteCard note={item} />}
        ListEmptyComponent={
          query ? (
            <EmptyNotice icon="search" title={t('common.noMatches')} message={t('notes.noMatches')} />
          ) : (
            <EmptyNotice
              icon="document-text"
              title={t('notes.emptyTitle')}
              message={t('notes.emptyMessage')}
              action={{ label: t('notes.write'), onPress: add }}
            />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md } });
