import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE, tint, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-look';
import { Glyph, type IconName } from './glyph';
import { Label } from './label';
import { Tappable, type TappableProps } from './tappable';

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  tone?: Tone;
}

interface ActionButtonProps extends ButtonProps {
  icon?: IconName;
  /** A screen has one filled button. The others are quiet. */
  quiet?: boolean;
  compact?: boolean;
  busy?: boolean;
}

export function ActionButton({
  label,
  icon,
  tone = 'accent',
  quiet,
  compact,
  busy,
  style,
  ...rest
}: ActionButtonProps) {
  const palette = usePalette();
  const ink = quiet ? tone : 'onFill';
  const backgroundColor = quiet ? tint(palette[tone], palette) : palette[tone];
  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      style={[styles.action, compact && styles.compact, { backgroundColor }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Glyph icon={icon} tone={ink} />
      )}
      <Label variant={compact ? 'control' : 'strong'} tone={ink} centered>
        {label}
      </Label>
    </Tappable>
  );
}

export function IconButton({
  label,
  icon,
  tone = 'text',
  filled,
  ...rest
}: ButtonProps & { icon: IconName; filled?: boolean }) {
  const palette = usePalette();
  return (
    <Tappable
      {...rest}
      aria-label={label}
      style={[styles.icon, filled && { backgroundColor: palette.accent }, rest.style]}
    >
      <Glyph icon={icon} size={24} tone={filled ? 'onFill' : tone} />
    </Tappable>
  );
}

export function LinkButton({ label, tone = 'accent', style, ...rest }: ButtonProps) {
  return (
    <Tappable {...rest} style={[styles.link, style]}>
      <Label variant="control" tone={tone} centered>
        {label}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
  },
  compact: { minHeight: SIZE.target, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.tile },
  icon: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
