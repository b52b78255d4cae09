import type { CSSProperties } from 'react';
import type { BackstageProps } from './backstage-props';

const SHOWN: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' };

// With `display: none` a long list would measure its rows as empty and lose its place.
const HIDDEN: CSSProperties = { ...SHOWN, visibility: 'hidden', contentVisibility: 'hidden' };

export function Backstage({ covered, children }: BackstageProps) {
  return (
    <div inert={covered} aria-hidden={covered} style={covered ? HIDDEN : SHOWN}>
      {children}
    </div>
  );
}
