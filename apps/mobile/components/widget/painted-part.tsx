import { LinearGradient } from 'expo-linear-gradient';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Label } from '@/components/ui';
import { font } from '@/constants/fonts';
import type { Box, Part } from '@/widgets/parts';

const LINE_HEIGHT = 1.25;

const styleOf = ({ row, centred, grow, gap, width, height, padding, radius }: Box): ViewStyle => ({
  flexDirection: row ? 'row' : 'column',
  alignItems: row ? 'center' : 'flex-start',
  justifyContent: centred ? 'center' : 'flex-start',
  flexGrow: grow ? 1 : 0,
  gap,
  width,
  height,
  paddingVertical: padding?.[0],
  paddingHorizontal: padding?.[1],
  borderRadius: radius,
});

/** Draws the widget's layout with the app's own views. */
export function PaintedPart({ part }: { part: Part }) {
  if ('text' in part) {
    const { text, width, size, color, bold, right, lines } = part;
    return (
      <Label
        color={color}
        numberOfLines={lines}
        allowFontScaling={false}
        style={[
          font(bold ? 700 : 500),
          { width, fontSize: size, lineHeight: size * LINE_HEIGHT, textAlign: right ? 'right' : 'left' },
        ]}
      >
        {text}
      </Label>
    );
  }
  if ('path' in part) {
    return (
      <Svg width={part.width} height={part.height} viewBox="0 0 24 24">
        <Path d={part.path} fill={part.color} />
      </Svg>
    );
  }
  const children = part.children.map((child, at) => <PaintedPart key={at} part={child} />);
  return typeof part.ground === 'object' ? (
    <LinearGradient
      colors={part.ground as [string, string]}
      start={[0, 0]}
      end={[1, 1]}
      style={styleOf(part)}
    >
      {children}
    </LinearGradient>
  ) : (
    <View style={[styleOf(part), { backgroundColor: part.ground }]}>{children}</View>
  );
}
