import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

/** Keeps a tab that is out of sight from redrawing after every edit. On phones the navigator freezes it itself. */
export function RestingTab({ name, children }: { name: string; children: ReactNode }) {
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  // Not `Activity`: it ends a list's effects yet goes on rendering it, which FlashList does not survive.
  return <Freeze freeze={!chosen && Platform.OS === 'web'}>{children}</Freeze>;
}
