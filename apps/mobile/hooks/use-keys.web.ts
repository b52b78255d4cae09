import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { KeyHandlers } from './key-handlers';

/** Whether the scope is on top, and the user is not typing into a field. */
function isMeantFor(scope: Element | null, { target }: Event) {
  if (!scope || (target instanceof Element && target.closest('input, textarea'))) return false;
  const dialog = [...document.querySelectorAll('[aria-modal]')].at(-1);
  return dialog ? dialog.contains(scope) : scope.checkVisibility();
}

export function useKeys(scope: RefObject<Element | null>, { onKey, onPaste }: KeyHandlers): void {
  // Enter belongs to a control only if the user went there with Tab.
  const tabbing = useRef(false);

  const hearKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.key === 'Tab') tabbing.current = true;
    if (event.ctrlKey || event.metaKey || event.altKey || !isMeantFor(scope.current, event)) return;
    if ((event.key === 'Enter' && (tabbing.current || event.repeat)) || !onKey(event.key, event.code)) return;
    tabbing.current = false;
    event.preventDefault();
    event.stopPropagation();
  });
  const hearPaste = useEffectEvent((event: ClipboardEvent) => {
    if (event.clipboardData && isMeantFor(scope.current, event))
      onPaste?.(event.clipboardData.getData('text'));
  });

  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    document.addEventListener('keydown', (event) => hearKey(event), options);
    document.addEventListener('paste', (event) => hearPaste(event), options);
    document.addEventListener('pointerdown', () => (tabbing.current = false), options);
    return () => listening.abort();
  }, []);
}
