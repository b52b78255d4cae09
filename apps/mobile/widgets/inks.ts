import { HERO, PALETTES, type Palette } from '@/constants/theme';

const inkOf = ({ card, border, text, secondary, accent, warning, expense, onFill }: Palette) => ({
  card,
  border,
  text,
  secondary,
  accent,
  onFill,
  later: secondary,
  today: warning,
  overdue: expense,
  hero: [...HERO.gradient],
  onHero: HERO.text,
  onWhite: HERO.gradient[1],
  // SwiftUI's side reads hex colours.
  inset: `${PALETTES.dark.page}2E`,
});

/** The widget's colours. It follows the system's theme, as the home screen around it does. */
export const INKS = { light: inkOf(PALETTES.light), dark: inkOf(PALETTES.dark) };

export type Ink = (typeof INKS)['light'];
