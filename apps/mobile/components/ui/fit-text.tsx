import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Label, type LabelProps } from './label';

/** A bold tabular digit's width, in ems. */
const GLYPH_WIDTH = 0.62;

/** A large figure on one line, made smaller until it fits. The web has no `adjustsFontSizeToFit`. */
export function FitText({
  size,
  children,
  ...rest
}: Omit<LabelProps, 'style'> & { size: number; children: string }) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const largest = size * Math.min(fontScale, 1.5);
  const fontSize = Math.min(largest, Math.floor(width / (children.length * GLYPH_WIDTH)));
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth((old) => nativeEvent.layout.width || old)}
    >
      <Label
        variant="figure"
        {...rest}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.ceil(largest * 1.25), letterSpacing: fontSize * -0.025 }}
      >
        {children}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'stretch' } });
