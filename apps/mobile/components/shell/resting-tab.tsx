import { useNavigationState } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

/** Keeps a tab that is out of sight from redrawing after every edit. On phones the navigator freezes it itself. */
export function RestingTab({ name, children }: { name: string; children: ReactNode }) {
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  return <Activity mode={chosen || Platform.OS !== 'web' ? 'visible' : 'hidden'}>{children}</Activity>;
}
