import { StyleSheet, Text, type TextProps } from 'react-native';
import { font } from '@/constants/fonts';
import type { Tone } from '@/constants/theme';
import { useFormats } from '@/hooks/use-formats';
import { usePalette } from '@/hooks/use-look';

export interface LabelProps extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  /** For text on a ground that is not the palette's, such as the balance card. */
  color?: string;
  centered?: boolean;
}

/** All text goes through here. */
export function Label({ variant = 'body', tone = 'text', color, centered, style, ...rest }: LabelProps) {
  const palette = usePalette();
  return (
    <Text
      {...rest}
      style={[
        styles.text,
        variants[variant],
        { color: color ?? palette[tone] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

/** The spaced upper-case line above a group. */
export function Caption({ children, ...rest }: Omit<LabelProps, 'children'> & { children: string }) {
  const { upper } = useFormats();
  return (
    <Label variant="overline" tone="secondary" {...rest}>
      {upper(children)}
    </Label>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});

const variants = StyleSheet.create({
  title: { ...font(700), fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { ...font(700), fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  figure: { ...font(700), fontSize: 16, lineHeight: 22, fontVariant: ['tabular-nums'], letterSpacing: -0.2 },
  strong: { ...font(600), fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { ...font(400), fontSize: 16, lineHeight: 23 },
  control: { ...font(600), fontSize: 14, lineHeight: 20 },
  detail: { ...font(400), fontSize: 14, lineHeight: 20 },
  small: { ...font(500), fontSize: 12, lineHeight: 16 },
  overline: { ...font(600), fontSize: 12, lineHeight: 16, letterSpacing: 0.9 },
});
