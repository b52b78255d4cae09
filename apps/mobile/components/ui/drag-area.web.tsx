import { useRef, type PointerEvent } from 'react';
import { DRAG_SLOP, type DragAreaProps } from './drag-area-props';

export { Fragment as DragRoot } from 'react';

/** Pointer events, because the gesture library and what it pulls in would be a quarter of the web app. */
export function DragArea({ enabled = true, onDrag, onRelease, children }: DragAreaProps) {
  const press = useRef<{ x: number; dragging: boolean } | null>(null);

  const move = ({ clientX, buttons, pointerId, currentTarget }: PointerEvent) => {
    if (!press.current || buttons === 0) return;
    const distance = clientX - press.current.x;
    if (!press.current.dragging && Math.abs(distance) < DRAG_SLOP) return;
    press.current.dragging = true;
    // The click that ends a mouse's drag then lands here, and not on what was dragged.
    currentTarget.setPointerCapture(pointerId);
    onDrag(distance, clientX - currentTarget.getBoundingClientRect().left);
  };
  const end = ({ type, clientX }: PointerEvent) => {
    if (press.current?.dragging) onRelease?.(type === 'pointerup' ? clientX - press.current.x : 0);
    press.current = null;
  };

  return (
    <div
      style={{ touchAction: 'pan-y', userSelect: 'none' }}
      onPointerDown={({ clientX }) => (press.current = enabled ? { x: clientX, dragging: false } : null)}
      onPointerMove={move}
      onPointerUp={end}
      onPointerCancel={end}
      onPointerLeave={(event) => press.current?.dragging || end(event)}
    >
      {children}
    </div>
  );
}
