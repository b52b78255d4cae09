import type { PaymentInput, PaymentOption } from '@cardfold/core/cards';
import type { CurrencyCode } from '@cardfold/core/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, ListItem, ListSurface, Money } from '@/components/ui';

interface PaymentChoicesProps {
  options: readonly PaymentOption[];
  currency: CurrencyCode;
  value: PaymentInput['option'];
  onChange: (option: PaymentInput['option']) => void;
}

const OTHER = { kind: 'other', amount: null } as const;

export function PaymentChoices({ options, currency, value, onChange }: PaymentChoicesProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('payment.howMuch')}>
      <ListSurface>
        {[...options, OTHER].map(({ kind, amount }) => (
          <ListItem
            key={kind}
            role="radio"
            aria-checked={kind === value}
            leading={
              <Glyph
                size={24}
                icon={kind === value ? 'radio-button-on' : 'radio-button-off'}
                tone={kind === value ? 'accent' : 'secondary'}
              />
            }
            title={t(`payment.options.${kind}`)}
            trailing={amount !== null && <Money minor={amount} currency={currency} />}
            onPress={() => onChange(kind)}
          />
        ))}
      </ListSurface>
    </View>
  );
}
