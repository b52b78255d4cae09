import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { DRAG_SLOP, type DragAreaProps } from './drag-area-props';

export { GestureHandlerRootView as DragRoot } from 'react-native-gesture-handler';

/** Follows a sideways drag, and leaves scrolling alone. */
export function DragArea({ enabled = true, onDrag, onRelease, children }: DragAreaProps) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(enabled)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onUpdate(({ translationX, x }) => onDrag(translationX, x))
    .onEnd(({ translationX }, finished) => onRelease?.(finished ? translationX : 0));
  return <GestureDetector gesture={drag}>{children}</GestureDetector>;
}
