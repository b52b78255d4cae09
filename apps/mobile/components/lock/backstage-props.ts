import type { ReactNode } from 'react';

export interface BackstageProps {
  /** By the lock, or on a phone for as long as the app is in the background. */
  covered: boolean;
  locked: boolean;
  children: ReactNode;
}
