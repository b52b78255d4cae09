import { View } from 'react-native';
import { RADIUS, SIZE, SPACE, tint, type Tone } from '@/constants/theme';
import { themedStyles, useLargeText, usePalette } from '@/hooks/use-look';
import { Glyph, type IconName } from './glyph';
import { Label } from './label';
import { Tappable, type TappableProps } from './tappable';

interface PillProps extends Omit<TappableProps, 'children'> {
  /** Without it the pill is only its icon, and needs an `aria-label`. */
  label?: string;
  icon?: IconName;
  /** A dot of this colour stands before the label. */
  dot?: string;
  /** Marks a filter that is on, or a value that has been set. */
  active?: boolean;
}

/** A chip that opens a choice or switches a filter. */
export function Pill({ label, icon, dot, active, style, ...rest }: PillProps) {
  const styles = useStyles();
  const large = useLargeText();
  return (
    <Tappable {...rest} style={[styles.pill, large && styles.large, active && styles.active, style]}>
      {dot !== undefined && <View style={[styles.dot, { backgroundColor: dot }]} />}
      {icon && <Glyph icon={icon} size={18} tone={active ? 'accent' : 'secondary'} />}
      {label !== undefined && (
        <Label variant="control" tone={active ? 'accent' : 'text'} numberOfLines={1}>
          {label}
        </Label>
      )}
    </Tappable>
  );
}

/** A small tag that can't be pressed: a status, an author, "2/3". */
export function Badge({ label, icon, tone = 'secondary' }: { label: string; icon?: IconName; tone?: Tone }) {
  const palette = usePalette();
  return (
    <View style={[useStyles().badge, { backgroundColor: tint(palette[tone], palette) }]}>
      {icon && <Glyph icon={icon} size={12} tone={tone} />}
      <Label variant="small" tone={tone} numberOfLines={1}>
        {label}
      </Label>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: 240,
    paddingHorizontal: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    outlineOffset: -2,
  },
  large: { maxWidth: 320 },
  active: { borderColor: palette.accent, backgroundColor: tint(palette.accent, palette) },
  dot: { width: 12, height: 12, borderRadius: RADIUS.round },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
  },
}));
