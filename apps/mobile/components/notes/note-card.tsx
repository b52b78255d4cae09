import type { Note } from '@cardfold/core/rows';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Inline, Label, Surface, Tappable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormats } from '@/hooks/use-formats';

export function NoteCard({ note: { id, text, updatedAt, transactionId } }: { note: Note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  return (
    <Tappable role="link" onPress={() => navigation.navigate('Note', { id })} style={styles.card}>
      <Surface gap="sm">
        <Label numberOfLines={4}>{text}</Label>
        <Inline spread wrap>
          <Label variant="small" tone="secondary">
            {formats.moment(updatedAt)}
          </Label>
          {transactionId !== null && <Badge tone="accent" icon="link" label={t('notes.linked')} />}
        </Inline>
      </Surface>
    </Tappable>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACE.sm, borderRadius: RADIUS.card } });
