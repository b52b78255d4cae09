import { useEffect, useState } from 'react';
import { useApp, useAppSelector } from '@/hooks/use-store';
import type { BiometricsState } from '@/src/services/biometrics';

/** Asks again on each return to the app, since a finger is enrolled in the phone's settings. */
export function useBiometricsState(): BiometricsState {
  const { biometrics } = useApp().services;
  const away = useAppSelector(({ lock }) => lock.away);
  const [state, setState] = useState<BiometricsState>('absent');
  useEffect(() => {
    if (!away) biometrics?.state().then(setState, () => setState('absent'));
  }, [biometrics, away]);
  return state;
}
