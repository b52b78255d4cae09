import type { CurrencyCode, Minor, MoneyStyle } from '@cardfold/core/money';
import { useFormats } from '@/hooks/use-formats';
import { FitText } from './fit-text';
import { Label, type LabelProps } from './label';

interface MoneyProps extends Omit<LabelProps, 'children' | 'style'>, MoneyStyle {
  minor: Minor;
  currency: CurrencyCode;
  /** Makes it a headline of this size, which shrinks to fit its parent's width. */
  size?: number;
}

export function Money({ minor, currency, signed, bare, size, ...rest }: MoneyProps) {
  const text = useFormats().money(minor, currency, { signed, bare });
  return size ? (
    <FitText size={size} {...rest}>
      {text}
    </FitText>
  ) : (
    <Label variant="figure" {...rest}>
      {text}
    </Label>
  );
}
