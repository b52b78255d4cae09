const light = {
  dark: false,
  page: '#F8FAFC',
  card: '#FFFFFF',
  /** Wells: a segmented control's track, a bar's track, a hovered row. */
  well: '#F1F5F9',
  border: '#E2E8F0',
  text: '#111827',
  secondary: '#5B6B81',
  accent: '#5356EB',
  income: '#0A7752',
  expense: '#D10C2D',
  warning: '#935E06',
  /** A label on any of the four colours above. */
  onFill: '#FFFFFF',
  scrim: 'rgba(15, 23, 42, 0.45)',
  chart: ['#6366F1', '#10B981', '#F59E0B', '#8B5CF6', '#EC4899', '#06B6D4', '#F43F5E'],
};

export type Palette = typeof light;

const dark: Palette = {
  dark: true,
  page: '#0F172A',
  card: '#1E293B',
  well: '#253247',
  border: '#334155',
  text: '#F1F5F9',
  secondary: '#A0AEC2',
  accent: '#939DFA',
  income: '#34D399',
  expense: '#FB7F91',
  warning: '#FBBF24',
  onFill: '#0F172A',
  scrim: 'rgba(2, 6, 23, 0.7)',
  chart: ['#818CF8', '#34D399', '#FBBF24', '#A78BFA', '#F472B6', '#22D3EE', '#FB7185'],
};

export const PALETTES = { light, dark };

/** The palette's colours that text and icons may have. Each keeps 4.5:1 on a page, a card and its own tint. */
export type Tone = 'text' | 'secondary' | 'accent' | 'income' | 'expense' | 'warning' | 'onFill';

/** The balance card and card faces, which are the same in light and dark. */
export const HERO = {
  gradient: ['#585BF0', '#4F46E5'],
  text: '#FFFFFF',
  inset: 'rgba(15, 23, 42, 0.18)',
  line: 'rgba(255, 255, 255, 0.22)',
  glow: '0 14px 28px -10px rgba(79, 70, 229, 0.6)',
} as const;

/** White text keeps 4.5:1 on each. */
export const ACCOUNT_SWATCHES = {
  indigo: '#4F46E5',
  blue: '#0369A1',
  teal: '#0F766E',
  green: '#15803D',
  amber: '#B45309',
  red: '#BE123C',
  purple: '#9333EA',
  slate: '#475569',
} as const;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 } as const;
export const RADIUS = { tile: 12, control: 16, card: 20, sheet: 28, round: 999 } as const;
export const SIZE = {
  target: 44,
  control: 56,
  sidebar: 256,
  dialog: 460,
  column: 680,
  columns: 1120,
} as const;
export const SHADOW = { raised: '0 12px 32px rgba(2, 6, 23, 0.28)' } as const;

/** From this width the tabs become a sidebar. */
export const WIDE_FROM = 900;

/** A six-digit hex colour as a faint ground for itself. */
export const tint = (color: string, { dark: isDark }: Palette): string => color + (isDark ? '1F' : '14');

/** An account's colour is free text on the server, so anything but a hex colour gets the first swatch. */
export const swatchOf = ({ color }: { color: string }): string =>
  /^#[0-9a-f]{6}$/i.test(color) ? color : ACCOUNT_SWATCHES.indigo;
