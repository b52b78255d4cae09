import { isCard, openedOnOf, periodHolding } from '@cardfold/core/cards';
import type { Account, MonthDay } from '@cardfold/core/rows';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountChoices } from '@/components/accounts/use-account-choices';
import type { AccountForm } from '@/components/accounts/use-account-form';
import {
  Banner,
  ChoiceBox,
  FormChoice,
  FormText,
  Inline,
  Panel,
  Tile,
  useProblemText,
} from '@/components/ui';
import { SIGNED_KEYBOARD } from '@/constants/keyboards';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import { selectWritableAccounts } from '@/src/store/selectors/books';
import { selectToday } from '@/src/store/selectors/user';
import { NumberGrid } from './number-grid';
import { useCardWords } from './use-card-words';

interface CardFieldsProps {
  control: AccountForm['control'];
  /** The stored account, unless it is new. */
  account?: Account;
}

function MonthDayField({ control, name }: CardFieldsProps & { name: 'statementDay' | 'dueDay' }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const error = useProblemText()(fieldState.error?.message);
  const label = t(`cards.form.${name}`);
  const choose = (day: MonthDay) => {
    setOpen(false);
    field.onChange(day);
  };
  return (
    <View style={styles.half}>
      <ChoiceBox
        label={label}
        error={error}
        value={field.value === 'last' ? t('cards.form.last') : String(field.value ?? t('common.choose'))}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Panel title={label} onClose={() => setOpen(false)}>
          <NumberGrid
            label={label}
            from={1}
            to={28}
            other={{ value: 'last', label: t('cards.form.lastOfMonth') }}
            value={field.value}
            onChange={choose}
          />
        </Panel>
      )}
    </View>
  );
}

function DatesPreview({ control, account }: CardFieldsProps) {
  const { t } = useTranslation();
  const { day } = useFormats();
  const { span } = useCardWords();
  const today = useAppSelector(selectToday);
  const [statementDay, dueDay] = useWatch({ control, name: ['statementDay', 'dueDay'] });
  if (statementDay === null || dueDay === null)
    return <Banner icon="calendar" tone="secondary" message={t('cards.form.daysHint')} />;

  const unchanged =
    account && isCard(account) && account.statementDay === statementDay && account.dueDay === dueDay;
  const period = periodHolding(unchanged ? account : { statementDay, dueDay }, today);
  return (
    <Banner icon="calendar" message={t('cards.form.preview', { span: span(period), due: day(period.due) })} />
  );
}

/** What every credit card needs: its limit, its days and what it owed to begin with. */
export function CardFields({ control, account }: CardFieldsProps) {
  const { t } = useTranslation();
  const { day } = useFormats();
  const [currency, owed, billed] = useWatch({
    control,
    name: ['currency', 'openingBalance', 'openingBilled'],
  });
  return (
    <>
      <FormText
        control={control}
        name="creditLimit"
        label={t('cards.form.limit')}
        suffix={currency}
        keyboardType="decimal-pad"
      />
      <Inline wrap gap="md" style={styles.pair}>
        <MonthDayField control={control} name="statementDay" />
        <MonthDayField control={control} name="dueDay" />
      </Inline>
      <DatesPreview control={control} account={account} />
      <FormText
        control={control}
        name="openingBalance"
        label={account ? t('cards.form.owedOn', { date: day(openedOnOf(account)) }) : t('accounts.owedNow')}
        hint={account ? undefined : t('cards.form.owedHint')}
        placeholder="0"
        suffix={currency}
        keyboardType={SIGNED_KEYBOARD}
      />
      {owed + billed !== '' && (
        <FormText
          control={control}
          name="openingBilled"
          label={t('cards.form.billed')}
          hint={t('cards.form.billedHint')}
          placeholder="0"
          suffix={currency}
          keyboardType="decimal-pad"
        />
      )}
    </>
  );
}

export function OptionalCardFields({ control, account }: CardFieldsProps) {
  const { t } = useTranslation();
  const payers = useAccountChoices(
    useAppSelector(selectWritableAccounts).filter(({ id }) => id !== account?.id),
  );
  const nobody = {
    value: null,
    label: t('cards.form.noPayer'),
    leading: <Tile icon="remove" tone="secondary" size={40} />,
  };
  return (
    <>
      <FormText
        control={control}
        name="minimumPercent"
        label={t('cards.form.minimum')}
        hint={t('cards.form.minimumHint')}
        suffix="%"
        keyboardType="decimal-pad"
      />
      {payers.length > 0 && (
        <FormChoice
          control={control}
          name="payFromAccountId"
          label={t('cards.form.payer')}
          choices={[nobody, ...payers]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
