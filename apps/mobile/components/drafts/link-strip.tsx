import { StyleSheet } from 'react-native';
import { Glyph, Label, Tappable, type IconName } from '@/components/ui';
import { RADIUS, SIZE, SPACE, tint, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-look';

interface LinkStripProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** A tinted line that leads to what it tells of. */
export function LinkStrip({ label, icon, tone, onPress }: LinkStripProps) {
  const palette = usePalette();
  return (
    <Tappable
      role="link"
      style={[styles.strip, { backgroundColor: tint(palette[tone], palette) }]}
      onPress={onPress}
    >
      <Glyph icon={icon} tone={tone} />
      <Label variant="control" tone={tone} style={styles.words}>
        {label}
      </Label>
      <Glyph icon="chevron-forward" size={18} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: SIZE.target + SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1 },
});
