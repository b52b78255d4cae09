import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Label } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { labelStride } from './axis';

const LINE_HEIGHT = 16;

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
