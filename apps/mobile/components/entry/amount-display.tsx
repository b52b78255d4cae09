import {
  exchangeOf,
  isSum,
  readable,
  suggestedReceipt,
  totalOf,
  type EntryProblems,
} from '@cardfold/core/entry';
import { editableAmount, type CurrencyCode } from '@cardfold/core/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCardWords } from '@/components/cards/use-card-words';
import { FitText, Inline, Label, Tappable, useProblemText } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormats } from '@/hooks/use-formats';
import { themedStyles } from '@/hooks/use-look';
import { CardHint } from './card-hint';
import type { EntrySeed } from './entry-seed';
import type { EntryState } from './use-entry-input';

export type AmountName = 'amount' | 'received';

interface AmountDisplayProps {
  entry: EntryState;
  paid: EntrySeed['paid'];
  problems: EntryProblems;
  /** The amount that the keypad types into. */
  active: AmountName;
  onActivate: (name: AmountName) => void;
}

/** The large amount, or for a transfer between currencies both amounts, with advice below. */
export function AmountDisplay({ entry, paid, problems, active, onActivate }: AmountDisplayProps) {
  const { input, account, context, card, written } = entry;
  const { schedule } = useCardWords();
  const { t } = useTranslation();
  const styles = useStyles();
  const { money, locale } = useFormats();
  const problem = useProblemText()(problems.amount ?? problems.received);
  const exchange = exchangeOf(input, context.accounts);
  const suggestion = input.received ? null : suggestedReceipt(input, context);

  // The locale decides where the symbol stands.
  const shown = (typed: string, currency: CurrencyCode | undefined) =>
    currency && /^[\d.,+-]*$/.test(typed)
      ? money(0, currency).replace(/0([.,]0+)?/, readable(typed) || '0')
      : typed || '0';

  const preview = card && input.instalments > 1 && schedule(card, written);

  function advice() {
    const currency = (active === 'received' ? exchange?.to : account)?.currency;
    const total = currency && isSum(input[active]) && totalOf(input[active], currency, locale);
    if (currency && total && total.ok) return `= ${money(total.value, currency)}`;
    if (preview) return preview;
    if (input.firstIndex > 1) return t('plans.typeOne');
    if (paid && paid.currency !== currency)
      return t('entry.billedAmount', { paid: money(paid.minor, paid.currency), currency });
    return suggestion === null ? '' : t('entry.suggestedByRate');
  }

  const box = (name: AmountName, currency: CurrencyCode, fallback: string) => (
    <Tappable
      role="radio"
      aria-checked={active === name}
      onPress={() => onActivate(name)}
      style={[styles.box, active === name && styles.activeBox]}
    >
      <Label variant="small" tone="secondary">
        {t(name === 'amount' ? 'entry.sent' : 'entry.received')}
      </Label>
      <FitText size={24} tone={input[name] ? 'text' : 'secondary'}>
        {shown(input[name] || fallback, currency)}
      </FitText>
    </Tappable>
  );

  const line = problem ?? advice();
  return (
    <View style={styles.display}>
      {exchange ? (
        <Inline role="radiogroup" aria-label={t('common.amount')}>
          {box('amount', exchange.from.currency, '')}
          {box(
            'received',
            exchange.to.currency,
            suggestion === null ? '' : editableAmount(suggestion, exchange.to.currency, locale),
          )}
        </Inline>
      ) : (
        <FitText
          testID="entry-amount"
          aria-live="polite"
          centered
          size={46}
          tone={input.amount ? 'text' : 'secondary'}
        >
          {shown(input.amount, account?.currency)}
        </FitText>
      )}
      {(line !== '' || !card) && (
        <Label
          variant="small"
          centered
          tone={problem ? 'expense' : preview && line === preview ? 'accent' : 'secondary'}
          role={problem ? 'alert' : undefined}
          style={styles.advice}
        >
          {line}
        </Label>
      )}
      {card && <CardHint card={card} entry={entry} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  display: { flexGrow: 1, justifyContent: 'center' },
  box: {
    flex: 1,
    marginBottom: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  activeBox: { borderColor: palette.accent },
  advice: { minHeight: 16 },
}));
