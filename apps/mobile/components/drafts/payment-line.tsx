import type { Review } from '@cardfold/core/drafts';
import { negate } from '@cardfold/core/money';
import type { Payment } from '@cardfold/core/notices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Inline, Label, ListItem, Money } from '@/components/ui';

interface PaymentLineProps {
  payment: Payment;
  paid: Review['paid'];
  /** Stands above the payment, as its app's name does on a notification. */
  origin: string;
  time?: string;
  leading: ReactNode;
  detail?: string;
}

/** Everything that was read from a notification. */
export function PaymentLine({ payment, paid, origin, time, leading, detail }: PaymentLineProps) {
  const { t } = useTranslation();
  const { kind, merchant, cardLast4, instalments } = payment;
  const spent = kind === 'expense';
  return (
    <>
      <Inline wrap spread gap="xs">
        <Label variant="small" tone="secondary">
          {cardLast4 ? `${origin} · ${t('drafts.cardEnding', { digits: cardLast4 })}` : origin}
        </Label>
        <Label variant="small" tone="secondary">
          {time}
        </Label>
      </Inline>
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
            tone={spent ? 'expense' : 'income'}
          />
        }
      />
      {kind === 'refund' && (
        <Inline>
          <Badge tone="income" icon="arrow-undo" label={t('entry.modes.refund')} />
        </Inline>
      )}
      {spent && instalments !== null && (
        <Inline>
          <Badge tone="accent" icon="layers" label={t('drafts.instalments', { count: instalments })} />
        </Inline>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  flush: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
