import type { Side } from '@cardfold/core/ledger';
import type { CurrencyCode } from '@cardfold/core/money';
import { changeOf, type Comparison } from '@cardfold/core/reports';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useFormats } from '@/hooks/use-formats';

/** "+€100.00 (+50%)", green when it is good news for this side. */
export function useChange(
  comparison: Comparison,
  { side, currency }: { side: Side; currency: CurrencyCode },
): { label: string; tone: Tone; icon?: IconName } {
  const { money, percent } = useFormats();
  const { difference, fraction } = changeOf(comparison);
  const rose = difference > 0;
  const sign = difference === 0 ? '' : rose ? '+' : '−';
  const relative = fraction === null ? '—' : sign + percent(Math.abs(fraction));
  const label = `${money(difference, currency, { signed: true })} (${relative})`;
  if (difference === 0) return { label, tone: 'secondary' };
  return {
    label,
    tone: rose === (side === 'income') ? 'income' : 'expense',
    icon: rose ? 'trending-up' : 'trending-down',
  };
}
