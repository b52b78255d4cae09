import { mayEditEntry } from '@cardfold/core/entry';
import type { Id, Transaction } from '@cardfold/core/rows';
import { memo, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { DragArea, Glyph, IconButton, Surface } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useIsWide } from '@/hooks/use-look';
import { useAppSelector } from '@/hooks/use-store';
import { selectRoles } from '@/src/store/selectors/books';
import { EntryItem } from './entry-item';

const DELETE_BEYOND = -110;

interface SwipeEntryProps {
  row: Transaction;
  accountId?: Id;
  onDelete: (row: Transaction) => Promise<boolean>;
}

/** An entry on its own card. Swiping it to the left deletes it. */
export const SwipeEntry = memo(function SwipeEntry({ row, accountId, onDelete }: SwipeEntryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const editable = useAppSelector((state) => mayEditEntry(row, selectRoles(state)));
  const [shift] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);

  // The list reuses this card for another row.
  useLayoutEffect(() => shift.setValue(0), [shift, row.id]);

  const settle = () =>
    Animated.timing(shift, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start(() =>
      setSwiping(false),
    );
  const drag = (distance: number) => {
    setSwiping(true);
    shift.setValue(Math.min(distance, 0));
  };
  const release = (distance: number) =>
    distance < DELETE_BEYOND ? void onDelete(row).then(settle) : settle();

  return (
    <View style={styles.slot}>
      {swiping && (
        <View style={styles.under}>
          <Glyph icon="trash" size={22} tone="onFill" />
        </View>
      )}
      <DragArea enabled={editable} onDrag={drag} onRelease={release}>
        <Animated.View style={{ transform: [{ translateX: shift }] }}>
          <Surface style={styles.card}>
            <View style={styles.entry}>
              <EntryItem row={row} accountId={accountId} />
            </View>
            {wide && (
              <IconButton
                icon="trash-outline"
                tone="secondary"
                label={t('entry.delete')}
                disabled={!editable}
                onPress={() => void onDelete(row)}
                style={styles.bin}
              />
            )}
          </Surface>
        </Animated.View>
      </DragArea>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  slot: { marginBottom: SPACE.sm },
  under: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xl,
    borderRadius: RADIUS.card,
    backgroundColor: palette.expense,
  },
  card: { padding: 0, gap: 0, flexDirection: 'row', alignItems: 'center' },
  entry: { flex: 1 },
  bin: { marginLeft: -SPACE.sm, marginRight: SPACE.sm, transform: [{ scale: 0.85 }] },
}));
