import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles, useIsWide } from '@/hooks/use-look';
import { Label } from './label';

interface GapProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

export function Stack({ gap = 'md', style, ...rest }: GapProps) {
  return <View {...rest} style={[{ gap: SPACE[gap] }, style]} />;
}

/** A row. `spread` pushes its ends apart, and `wrap` lets long words and large text take a second line. */
export function Inline({
  gap = 'sm',
  spread,
  wrap,
  style,
  ...rest
}: GapProps & { spread?: boolean; wrap?: boolean }) {
  const styles = useStyles();
  return (
    <View
      {...rest}
      style={[styles.inline, { gap: SPACE[gap] }, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

/** The white rounded card. */
export function Surface({ gap = 'md', style, ...rest }: GapProps) {
  return <View {...rest} style={[useStyles().surface, { gap: SPACE[gap] }, style]} />;
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View>
      <Inline spread style={styles.sectionHead}>
        <Label variant="heading" role="heading" aria-level={2}>
          {title}
        </Label>
        {action}
      </Inline>
      <Stack>{children}</Stack>
    </View>
  );
}

/** Side by side on a wide screen, and one after the other on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const styles = useStyles();
  const wide = useIsWide();
  return (
    <Stack gap={wide ? 'xl' : 'lg'} style={wide && styles.columns}>
      <Stack gap="lg" style={wide && styles.column}>
        {first}
      </Stack>
      <Stack gap="lg" style={wide && styles.column}>
        {second}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  inline: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  surface: {
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.dark ? palette.card : palette.border,
    padding: SPACE.lg,
  },
  sectionHead: { minHeight: SIZE.target, marginBottom: SPACE.xs },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
}));
