import type { ReactElement } from 'react';

/** How far a touch must go sideways to be a drag, or up or down to be a scroll. */
export const DRAG_SLOP = 12;

export interface DragAreaProps {
  enabled?: boolean;
  /** Hears how far to the right the pointer has gone, and where in the area it is. */
  onDrag: (distance: number, x: number) => void;
  /** A drag that the system took over ends at zero. */
  onRelease?: (distance: number) => void;
  children: ReactElement;
}
