import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

export function useEnterSaves(save: () => void): void {
  const onTop = useIsFocused();
  const hear = useEffectEvent((event: KeyboardEvent) => {
    const inField = event.target instanceof HTMLInputElement && !event.target.closest('[aria-modal]');
    if (!onTop || !inField || event.key !== 'Enter' || event.isComposing) return;
    // The field would otherwise give up the focus, which an error has to keep.
    event.preventDefault();
    save();
  });
  useEffect(() => {
    const listening = new AbortController();
    document.addEventListener('keydown', (event) => hear(event), { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, []);
}
