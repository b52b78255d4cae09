'use no memo';
// The library calls these elements as plain functions, so the React Compiler must leave them alone.
import type { WidgetFace } from '@cardfold/core/widget';
import type { JSX } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget';
import { INKS } from './inks';
import { layoutOf } from './layout';
import type { Box, Drawing, Extent, Part, Words } from './parts';

/** Android pads a text by its font's tallest and deepest signs. In Inter that is this many ems on each side. */
const FONT_PADDING = 0.1;

function groundOf(ground: Box['ground']): FlexWidgetStyle {
  if (typeof ground !== 'object') return { backgroundColor: ground as HexColor | undefined };
  const [from, to] = ground as [HexColor, HexColor];
  return { backgroundGradient: { from, to, orientation: 'TL_BR' } };
}

function paintBox({ children, target, padding = [0, 0], ...look }: Box, key?: number) {
  return (
    <FlexWidget
      key={key}
      clickAction={target && 'OPEN_URI'}
      clickActionData={{ uri: target?.link }}
      accessibilityLabel={target?.spoken}
      style={{
        ...groundOf(look.ground),
        flexDirection: look.row ? 'row' : 'column',
        alignItems: look.row ? 'center' : 'flex-start',
        justifyContent: look.centred ? 'center' : 'flex-start',
        flex: look.grow ? 1 : 0,
        flexGap: look.gap,
        width: look.width ?? 'wrap_content',
        height: look.height ?? 'wrap_content',
        paddingVertical: padding[0],
        paddingHorizontal: padding[1],
        borderRadius: look.radius ?? 0,
      }}
    >
      {children.map(paint)}
    </FlexWidget>
  );
}

const paintWords = ({ text, size, width, color, bold, right, lines }: Words, key?: number) => (
  <TextWidget
    key={key}
    text={text}
    maxLines={lines}
    truncate="END"
    allowFontScaling={false}
    style={{
      width,
      marginVertical: -size * FONT_PADDING,
      fontSize: size,
      fontFamily: bold ? 'Inter_700Bold' : 'Inter_500Medium',
      fontWeight: bold ? '700' : '500',
      textAlign: right ? 'right' : 'left',
      color: color as HexColor,
    }}
  />
);

const paintDrawing = ({ path, color, width, height }: Drawing, key?: number) => (
  <SvgWidget
    key={key}
    style={{ width, height }}
    svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path fill="${color}" d="${path}"/></svg>`}
  />
);

function paint(part: Part, key?: number): JSX.Element {
  if ('children' in part) return paintBox(part, key);
  return 'text' in part ? paintWords(part, key) : paintDrawing(part, key);
}

/** Both themes at once, so that the launcher can switch without waking the app. */
export const androidWidget = (face: WidgetFace, extent: Extent) => ({
  light: paint(layoutOf(face, extent, INKS.light)),
  dark: paint(layoutOf(face, extent, INKS.dark)),
});
