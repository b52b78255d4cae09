import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { HERO, RADIUS, SIZE, tint, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-look';

export type IconName = keyof typeof Ionicons.glyphMap;

/** A category's icon is free text on the server. */
export const iconNamed = (name: string): IconName =>
  typeof Ionicons.glyphMap[name as IconName] === 'number' ? (name as IconName) : 'pricetag';

interface GlyphProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Always decoration: the control around it carries the name. */
export function Glyph({ icon, size = 20, tone = 'secondary', color }: GlyphProps) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={icon} size={size} color={color ?? palette[tone]} />;
}

/** An icon on a tint of its colour, or with `solid` in white on the colour itself. */
export function Tile({
  icon,
  size = SIZE.target,
  tone = 'accent',
  color,
  solid,
}: GlyphProps & { solid?: boolean }) {
  const palette = usePalette();
  const ink = color ?? palette[tone];
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: solid ? ink : tint(ink, palette) }]}
    >
      <Glyph icon={icon} size={size / 2} color={solid ? HERO.text : ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.tile, alignItems: 'center', justifyContent: 'center' },
});
