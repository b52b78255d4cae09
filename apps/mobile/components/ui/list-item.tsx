import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE, type Tone } from '@/constants/theme';
import { themedStyles, useLargeText } from '@/hooks/use-look';
import { Glyph, Tile, type IconName } from './glyph';
import { Label } from './label';
import { Surface } from './layout';
import { Tappable, type TappableProps } from './tappable';

interface ListItemProps extends Omit<TappableProps, 'onPress'> {
  title: string;
  detail?: ReactNode;
  /** Shown on a tinted tile, unless there is a `leading` element. */
  icon?: IconName;
  leading?: ReactNode;
  /** An amount or a badge. A row that can be pressed and has none gets a chevron. */
  trailing?: ReactNode;
  tone?: Tone;
  titleLines?: number;
  onPress?: () => void;
}

/** A row of a list. Its children go underneath, across its full width. */
export function ListItem({
  title,
  detail,
  icon,
  leading,
  trailing,
  tone,
  titleLines,
  onPress,
  children,
  style,
  ...rest
}: ListItemProps) {
  const styles = useStyles();
  const large = useLargeText();
  const content = (
    <>
      <View style={styles.line}>
        {leading ?? (icon && <Tile icon={icon} tone={tone} size={40} />)}
        <View style={styles.body}>
          <View style={[styles.words, large && styles.largeWords]}>
            <Label variant="strong" tone={tone} numberOfLines={titleLines}>
              {title}
            </Label>
            {typeof detail === 'string' ? (
              <Label variant="detail" tone="secondary">
                {detail}
              </Label>
            ) : (
              detail
            )}
          </View>
          {trailing}
        </View>
        {onPress && trailing === undefined && <Glyph icon="chevron-forward" size={18} />}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Tappable {...rest} onPress={onPress} style={[styles.item, style]}>
      {content}
    </Tappable>
  ) : (
    <View testID={rest.testID} style={[styles.item, style]}>
      {content}
    </View>
  );
}

interface SwitchItemProps extends Omit<ListItemProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target with one name. */
export function SwitchItem({ value, onChange, ...rest }: SwitchItemProps) {
  const styles = useStyles();
  return (
    <ListItem
      {...rest}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

/** A card of rows with a line between each two. */
export function ListSurface({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Surface style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, at) => (
          <Fragment key={child.key}>
            {at > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </Surface>
  );
}

const useStyles = themedStyles((palette) => ({
  item: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    gap: SPACE.md,
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    outlineOffset: -2,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  // A huge amount drops under the title instead of squeezing it.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  largeWords: { flexBasis: 170 },
  list: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: SPACE.lg, backgroundColor: palette.border, opacity: 0.7 },
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: palette.secondary,
  },
  trackOn: { backgroundColor: palette.accent, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: palette.onFill },
}));
