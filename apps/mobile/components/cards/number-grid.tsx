import { View } from 'react-native';
import { Label, Tappable } from '@/components/ui';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-look';

interface NumberGridProps<Other> {
  label: string;
  from: number;
  to: number;
  /** The one choice that is not in the range, on a line of its own. */
  other: { value: Other; label: string };
  value: number | Other | null;
  onChange: (value: number | Other) => void;
}

/** Picks a small number in one tap, seven to a line like a calendar. */
export function NumberGrid<const Other>({ label, from, to, other, value, onChange }: NumberGridProps<Other>) {
  const styles = useStyles();
  const numbers = Array.from({ length: to - from + 1 }, (_, at) => ({
    value: from + at,
    label: `${from + at}`,
  }));
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {[...numbers, other].map((choice) => (
        <Tappable
          key={choice.label}
          haptic
          role="radio"
          aria-checked={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={[styles.cell, choice === other && styles.wholeLine, choice.value === value && styles.chosen]}
        >
          <Label
            centered
            variant={choice === other ? 'control' : 'strong'}
            tone={choice.value === value ? 'onFill' : 'text'}
            maxFontSizeMultiplier={1.6}
          >
            {choice.label}
          </Label>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.dark ? palette.card : palette.border,
    backgroundColor: palette.card,
  },
  cell: {
    width: '14.28%',
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    outlineOffset: -2,
  },
  wholeLine: { width: '100%', marginTop: SPACE.xs, backgroundColor: palette.well },
  chosen: { backgroundColor: palette.accent },
}));
