import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Label } from '@/components/ui';
import { SPACE } from '@/constants/theme';

const LINE_HEIGHT = 16;

/** A wide letter of the small type, and the least room between two labels. */
const LETTER_WIDTH = 8;
const LABEL_GAP = 10;

/** Only every so many columns get a label, so that no two touch. */
function labelStride(labels: readonly string[], width: number, fontScale: number): number {
  const widest = Math.max(0, ...labels.map(({ length }) => length)) * LETTER_WIDTH * fontScale;
  return Math.ceil(((widest + LABEL_GAP) * labels.length) / width);
}

/** As many labels as fit under the bars, counted from the marked one so that it always has its own. */
export function BarLabels({ labels, marked, width }: { labels: string[]; marked: number; width: number }) {
  const { fontScale } = useWindowDimensions();
  const stride = labelStride(labels, width, fontScale);
  const column = width / labels.length;
  return (
    <View aria-hidden style={[styles.row, { height: LINE_HEIGHT * fontScale }]}>
      {labels.map(
        (label, at) =>
          width > 0 &&
          (at - Math.max(marked, 0)) % stride === 0 && (
            <Label
              key={at}
              testID="bar-label"
              variant="small"
              tone={at === marked ? 'text' : 'secondary'}
              centered
              numberOfLines={1}
              style={[styles.label, { left: (at + (1 - stride) / 2) * column, width: stride * column }]}
            >
              {label}
            </Label>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACE.sm },
  label: { position: 'absolute' },
});
