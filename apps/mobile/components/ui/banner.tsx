import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE, tint, type Tone } from '@/constants/theme';
import { useLargeText, usePalette } from '@/hooks/use-look';
import { LinkButton } from './buttons';
import { Glyph, type IconName } from './glyph';
import { Label } from './label';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** A note in the flow of a page. With the expense tone it is an error, and is read out at once. */
export function Banner({ message, icon = 'information-circle', tone = 'accent', action }: BannerProps) {
  const palette = usePalette();
  const large = useLargeText();
  return (
    <View
      role={tone === 'expense' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: tint(palette[tone], palette) }]}
    >
      <View style={[styles.words, large && styles.ownLine]}>
        <Glyph icon={icon} tone={tone} />
        <Label variant="detail">{message}</Label>
      </View>
      {action && <LinkButton {...action} tone={tone === 'secondary' ? 'accent' : tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.md,
  },
  ownLine: { flexBasis: '100%' },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
});
