import { View } from 'react-native';
import { RADIUS, type Tone } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/use-look';

/** A progress bar. Say the figures in words beside it. */
export function Meter({
  label,
  fraction,
  tone = 'accent',
}: {
  label: string;
  fraction: number;
  tone?: Tone;
}) {
  const styles = useStyles();
  const palette = usePalette();
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: palette[tone] }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 6, borderRadius: RADIUS.round, backgroundColor: palette.border, overflow: 'hidden' },
  fill: { height: 6, borderRadius: RADIUS.round },
}));
