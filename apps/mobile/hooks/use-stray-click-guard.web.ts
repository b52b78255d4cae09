import { useEffect } from 'react';

/** A phone's browser also counts quick taps on two neighbouring keys as a double tap. */
const SAME_SPOT_PX = 12;

const controlOf = ({ target }: Event) =>
  target instanceof Element ? (target.closest('button, input, textarea, [tabindex]') ?? target) : null;

export function useStrayClickGuard(): void {
  useEffect(() => {
    const first = { control: null as Element | null, x: 0, y: 0 };
    const hear = (event: MouseEvent) => {
      const { detail, type, x, y } = event;
      const control = controlOf(event);
      if (detail === 1 && type === 'mousedown') Object.assign(first, { control, x, y });
      if (detail < 2 || control === first.control || Math.hypot(x - first.x, y - first.y) > SAME_SPOT_PX)
        return;
      event.preventDefault();
      event.stopPropagation();
    };
    const listening = new AbortController();
    for (const type of ['mousedown', 'mouseup', 'click'] as const)
      window.addEventListener(type, hear, { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, []);
}
