import type { Review } from '@cardfold/core/drafts';
import { negate } from '@cardfold/core/money';
import type { Payment } from '@cardfold/core/notices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Inline, ListItem, Money } from '@/components/ui';

interface PaymentLineProps {
  payment: Payment;
  paid: Review['paid'];
  leading: ReactNode;
  detail?: string;
  /** Badges that go before the payment's own. */
  children?: ReactNode;
}

/** Everything that was read from a notification. */
export function PaymentLine({ payment, paid, leading, detail, children }: PaymentLineProps) {
  const { t } = useTranslation();
  const { kind, merchant, cardLast4, instalments } = payment;
  const spent = kind === 'expense';
  return (
    <ListItem
      style={styles.flush}
      leading={leading}
      title={merchant ?? t(`entry.modes.${kind}`)}
      titleLines={2}
      detail={detail}
      trailing={
        <Money
          signed
          minor={spent ? negate(paid.minor) : paid.minor}
          currency={paid.currency}
          tone={spent ? 'text' : 'income'}
        />
      }
    >
      {(children || kind === 'refund' || instalments || cardLast4) && (
        <Inline wrap gap="xs">
          {children}
          {kind === 'refund' && <Badge tone="income" icon="arrow-undo" label={t('entry.modes.refund')} />}
          {instalments !== null && (
            <Badge tone="accent" icon="layers" label={t('drafts.instalments', { count: instalments })} />
          )}
          {cardLast4 !== null && <Badge label={t('drafts.cardEnding', { digits: cardLast4 })} />}
        </Inline>
      )}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  flush: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
