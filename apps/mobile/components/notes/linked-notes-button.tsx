import { findNotes } from '@cardfold/core/notes';
import type { Id } from '@cardfold/core/rows';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectTables } from '@/src/store/selectors/books';

/** From an entry to its note, to the list of them if it has several, or to a new one. */
export function LinkedNotesButton({ transactionId }: { transactionId: Id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [first, second] = findNotes(
    useAppSelector((state) => selectTables(state).note),
    { transactionId },
  );
  return (
    <IconButton
      icon={first ? 'document-text' : 'document-attach-outline'}
      tone={first ? 'accent' : 'secondary'}
      label={t(first ? 'notes.openLinked' : 'notes.attach')}
      onPress={() =>
        second
          ? navigation.navigate('Notes', { transactionId })
          : navigation.navigate('Note', first ? { id: first.id } : { transactionId })
      }
    />
  );
}
