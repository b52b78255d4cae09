import { View } from 'react-native';
import { RADIUS, SIZE, SPACE, type Tone } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/use-look';
import { Label } from './label';
import { Tappable } from './tappable';

interface SegmentsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; tone?: Tone }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A segmented control. The chosen part is filled with its tone. */
export function Segments<Value extends string>({ label, options, value, onChange }: SegmentsProps<Value>) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            haptic
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: palette[option.tone ?? 'accent'] }]}
          >
            <Label
              variant="control"
              tone={chosen ? 'onFill' : 'secondary'}
              style={options.length > 3 && styles.tight}
            >
              {option.label}
            </Label>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADIUS.control,
    backgroundColor: palette.well,
    borderWidth: 1,
    borderColor: palette.dark ? palette.well : palette.border,
  },
  segment: {
    flexGrow: 1,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control - 3,
  },
  tight: { fontSize: 13 },
}));
