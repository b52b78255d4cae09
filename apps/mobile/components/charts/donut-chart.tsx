import { sumOf } from '@cardfold/core/money';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Glyph, Label, Tappable, type IconName } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useFormats } from '@/hooks/use-formats';

interface Slice {
  name: string;
  icon: IconName;
  color: string;
  /** Above zero. */
  value: number;
}

interface DonutChartProps<Each extends Slice> {
  /** Names the chart for a screen reader. */
  label: string;
  slices: readonly Each[];
  onOpen: (slice: Each) => void;
}

const DIAMETER = 224;
const THICKNESS = 36;
const ACTIVE_THICKNESS = 44;
const RING = (DIAMETER - ACTIVE_THICKNESS) / 2;
const BUTTON = 32;

// Places on the ring are in turns, clockwise from the top.
const GAP = 0.004;
const SMALLEST_WITH_BUTTON = 0.06;

const pointAt = (turn: number) => ({
  x: DIAMETER / 2 + RING * Math.sin(2 * Math.PI * turn),
  y: DIAMETER / 2 - RING * Math.cos(2 * Math.PI * turn),
});

/** Drawn in two halves, because a single arc can't close a circle. */
function arcPath(middle: number, share: number): string {
  const reach = (share === 1 ? share : Math.max(share - GAP, share / 2)) / 2;
  const points = [middle - reach, middle, middle + reach].map(pointAt);
  return `M ${points.map(({ x, y }) => `${x} ${y}`).join(` A ${RING} ${RING} 0 0 1 `)}`;
}

/**
 * Parts of a whole. A slice's icon is its button for keyboards and screen readers.
 * A thin slice has no room for one, so show a list of the parts as well.
 */
export function DonutChart<Each extends Slice>({ label, slices, onOpen }: DonutChartProps<Each>) {
  const { percent } = useFormats();
  const [pointedName, setPointedName] = useState<string>();
  const sumBefore = (at: number) => sumOf(slices.slice(0, at), ({ value }) => value);
  const whole = sumBefore(slices.length);
  const arcs = slices.map((slice, at) => ({
    ...slice,
    share: slice.value / whole,
    middle: (sumBefore(at) + slice.value / 2) / whole,
    point: () => setPointedName(slice.name),
    open: () => onOpen(slice),
  }));
  const active = arcs.find(({ name }) => name === pointedName) ?? arcs[0];
  if (!active) return null;

  return (
    <View role="group" aria-label={label} style={styles.chart}>
      <Svg aria-hidden width={DIAMETER} height={DIAMETER}>
        {arcs.map((arc, at) => (
          <Path
            key={at}
            d={arcPath(arc.middle, arc.share)}
            fill="none"
            stroke={arc.color}
            strokeWidth={arc === active ? ACTIVE_THICKNESS : THICKNESS}
            // On the web `onPress` would hand the page responder props that it does not know.
            {...(Platform.OS === 'web'
              ? { onClickCapture: arc.open, onMouseEnter: arc.point, cursor: 'pointer' }
              : { onPress: arc.open })}
          />
        ))}
      </Svg>
      <View aria-hidden style={styles.hole}>
        <Label variant="title" maxFontSizeMultiplier={1.2}>
          {percent(active.share)}
        </Label>
        <Label variant="small" tone="secondary" centered numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {active.name}
        </Label>
      </View>
      {arcs.map(
        ({ name, icon, share, middle, point, open }, at) =>
          share >= SMALLEST_WITH_BUTTON && (
            <Tappable
              key={at}
              aria-label={`${name}: ${percent(share)}`}
              onHoverIn={point}
              onFocus={point}
              onPress={open}
              style={[styles.button, { left: pointAt(middle).x, top: pointAt(middle).y }]}
            >
              <Glyph icon={icon} size={18} tone="onFill" />
            </Tappable>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: DIAMETER, height: DIAMETER, alignSelf: 'center' },
  hole: {
    position: 'absolute',
    inset: DIAMETER / 4,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  button: {
    position: 'absolute',
    width: BUTTON,
    height: BUTTON,
    margin: -BUTTON / 2,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
