import { mayEditEntry } from '@cardfold/core/entry';
import type { Id, Transaction } from '@cardfold/core/rows';
import { useNavigation } from '@react-navigation/native';
import { memo, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Glyph, IconButton, Surface } from '@/components/ui';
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
  const navigation = useNavigation();
  const wide = useIsWide();
  const editable = useAppSelector((state) => mayEditEntry(row, selectRoles(state)));
  const [shift] = useState(() => new Animated.Value(0));
  // A mouse ends a swipe with a click, which must not open the entry.
  const [swiping, setSwiping] = useState(false);

  // The list reuses this card for another row.
  useLayoutEffect(() => shift.setValue(0), [shift, row.id]);

  const settle = () =>
    Animated.timing(shift, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start(() =>
      setSwiping(false),
    );
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(editable)
    .activeOffsetX(-12)
    .failOffsetY([-12, 12])
    .onStart(() => setSwiping(true))
    .onUpdate(({ translationX }) => shift.setValue(Math.min(translationX, 0)))
    .onEnd(({ translationX }, finished) => {
      if (finished && translationX < DELETE_BEYOND) void onDelete(row).then(settle);
      else settle();
    });

  return (
    <View style={styles.slot}>
      {swiping && (
        <View style={styles.under}>
          <Glyph icon="trash" size={22} tone="onFill" />
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: shift }] }}>
          <Surface style={styles.card}>
            <View style={styles.entry}>
              <EntryItem
                row={row}
                accountId={accountId}
                onPress={() => !swiping && navigation.navigate('Entry', { id: row.id })}
              />
            </View>
            {wide && (
              <IconButton
                icon="trash-outline"
                tone="secondary"
                label={t('entry.delete')}
                disabled={!editable}
                onPress={() => !swiping && void onDelete(row)}
                style={styles.bin}
              />
            )}
          </Surface>
        </Animated.View>
      </GestureDetector>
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
