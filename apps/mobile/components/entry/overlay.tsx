import type { ReactNode } from 'react';

/** On a phone the navigator has already put Entry over everything. */
export const Overlay = ({ children }: { title: string; onClose: () => void; children: ReactNode }) =>
  children;
