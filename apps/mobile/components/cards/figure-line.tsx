import type { CurrencyCode, Minor } from '@cardfold/core/money';
import { View } from 'react-native';
import { Inline, Label, Money } from '@/components/ui';
import { RADIUS, type Tone } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-look';

interface FigureLineProps {
  label: string;
  minor: Minor;
  currency: CurrencyCode;
  /** The colour that stands for this figure in a drawing. */
  dot?: string;
  /** For a sum of the lines above. */
  strong?: boolean;
  signed?: boolean;
  tone?: Tone;
  testID?: string;
}

/** A line of a statement: what it is, and how much. */
export function FigureLine({ label, dot, strong, testID, ...money }: FigureLineProps) {
  const styles = useStyles();
  return (
    <Inline wrap testID={testID} style={styles.line}>
      <Inline style={styles.name}>
        {dot !== undefined && <View style={[styles.dot, { backgroundColor: dot }]} />}
        <Label variant={strong ? 'control' : 'detail'} tone={strong ? 'text' : 'secondary'}>
          {label}
        </Label>
      </Inline>
      <Money variant={strong ? 'figure' : 'control'} {...money} />
    </Inline>
  );
}

export function Rule() {
  return <View style={useStyles().rule} />;
}

const useStyles = themedStyles((palette) => ({
  line: { justifyContent: 'flex-end', rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round },
  rule: { height: 1, backgroundColor: palette.border, opacity: 0.7 },
}));
