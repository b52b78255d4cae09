import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Inline, Label, Stack, Tile } from '@/components/ui';

const POINTS = [
  ['read', 'eye'],
  ['dropped', 'shield-checkmark'],
  ['kept', 'phone-portrait'],
] as const;

/** What is read, what is dropped and what is kept. */
export function DraftingPromise() {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      {POINTS.map(([point, icon]) => (
        <Inline key={point} gap="md" style={styles.point}>
          <Tile icon={icon} size={40} />
          <View style={styles.words}>
            <Label variant="strong">{t(`drafting.promise.${point}.title`)}</Label>
            <Label variant="detail" tone="secondary">
              {t(`drafting.promise.${point}.detail`)}
            </Label>
          </View>
        </Inline>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
