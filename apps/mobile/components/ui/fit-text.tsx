import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Label, type LabelProps } from './label';

/** A figure's width in ems, in bold Inter: separators are narrow, and all else is about as wide as a digit. */
const widthOf = (figure: string) => figure.length * 0.28 + figure.replace(/[\s.,]/g, '').length * 0.38;

/** A large figure on one line, made smaller until it fits. The web has no `adjustsFontSizeToFit`. */
export function FitText({
  size,
  children,
  ...rest
}: Omit<LabelProps, 'style'> & { size: number; children: string }) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const largest = size * Math.min(fontScale, 1.5);
  const fontSize = Math.min(largest, Math.floor(width / widthOf(children)));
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
