import { AppState } from 'react-native';
import type { Presence } from '../presence';
import { watchNetwork } from './network';

// iOS is "inactive" under a system prompt, which is not leaving the app.
const inFront = () => AppState.currentState !== 'background';

export const devicePresence = (serverAddress: string): Presence => ({
  inFront,
  onFrontChange(listener) {
    let told = inFront();
    AppState.addEventListener('change', () => {
      if (told === inFront()) return;
      told = inFront();
      listener(told);
    });
  },
  onNetworkChange: (listener) => watchNetwork(listener, serverAddress),
});
