import type { CurrencyCode } from '@cardfold/core/money';
import type { LimitStanding } from '@cardfold/core/sharing';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/use-formats';

export function useLimitWords(currency: CurrencyCode) {
  const { t } = useTranslation();
  const { money } = useFormats();
  return ({ left, limit }: LimitStanding): string =>
    t(left < 0 ? 'sharing.overLimit' : 'sharing.leftOfLimit', {
      amount: money(Math.abs(left), currency),
      limit: money(limit, currency),
    });
}
