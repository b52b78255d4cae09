import {
  paymentFormSchema,
  paymentOptions,
  paymentSoFar,
  recordPayment,
  usualPayer,
  type Card,
  type PaymentInput,
} from '@cardfold/core/cards';
import { rowsWritten } from '@cardfold/core/entry';
import { editableAmount } from '@cardfold/core/money';
import type { Account } from '@cardfold/core/rows';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountTile } from '@/components/accounts/account-look';
import { useAccountAccess } from '@/components/accounts/use-account-access';
import { useAccountChoices } from '@/components/accounts/use-account-choices';
import { PaymentChoices } from '@/components/cards/payment-choices';
import { useCard, usePosition } from '@/components/cards/use-card';
import { useOpeningQuestion } from '@/components/entry/use-opening-question';
import {
  ActionButton,
  EmptyNotice,
  FormChoice,
  FormDay,
  FormText,
  GonePage,
  Inline,
  Label,
  Page,
} from '@/components/ui';
import { useEnterSaves } from '@/hooks/use-enter-saves';
import { useFormats } from '@/hooks/use-formats';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useApp, useAppSelector } from '@/hooks/use-store';
import { selectLedger, selectWritableAccounts } from '@/src/store/selectors/books';
import { selectRates, selectToday } from '@/src/store/selectors/user';

function PaymentForm({ card, payers }: { card: Card; payers: Account[] }) {
  const { t } = useTranslation();
  const { money, locale } = useFormats();
  const askAboutOpening = useOpeningQuestion();
  const save = useSave();
  const ledger = useAppSelector(selectLedger);
  const today = useAppSelector(selectToday);
  const payerChoices = useAccountChoices(payers);
  const [id] = useState(useApp().newId);
  // The amounts stay as they were offered, so that a sync can't change one under the user's thumb.
  const [options] = useState(paymentOptions(usePosition(card)));
  const context = { card, options, payers, locale, rates: useAppSelector(selectRates) };

  const { control, setValue, submit } = useSchemaForm(
    (input: PaymentInput) => paymentFormSchema(input, context),
    {
      option: options[0]?.kind ?? 'other',
      amount: '',
      fromId: usualPayer(card, payers, ledger, today)?.id ?? null,
      sent: '',
      date: today,
    },
  );
  const [option, typed, fromId, sent] = useWatch({ control, name: ['option', 'amount', 'fromId', 'sent'] });
  const { amount, foreign, byRate } = paymentSoFar({ option, amount: typed, fromId }, context);
  const leave = useLeaveGuard(typed + sent !== '');

  const finish = () =>
    submit(async (payment) => {
      const edit = recordPayment(card, { ...payment, id });
      const corrections = edit.ok && (await askAboutOpening(rowsWritten(edit.value)));
      if (!corrections) return false;
      return save([...edit.value, ...corrections], t('payment.recorded'));
    }, leave);
  useEnterSaves(finish);
  const action =
    amount === null ? t('payment.title') : t('payment.record', { amount: money(amount, card.currency) });

  return (
    <Page title={t('payment.title')} footer={<ActionButton label={action} onPress={finish} />}>
      <Inline gap="md">
        <AccountTile account={card} />
        <Label variant="strong">{card.name}</Label>
      </Inline>
      {options.length > 0 && (
        <PaymentChoices
          options={options}
          currency={card.currency}
          value={option}
          onChange={(kind) => setValue('option', kind)}
        />
      )}
      {option === 'other' && (
        <FormText
          autoFocus
          control={control}
          name="amount"
          label={t('common.amount')}
          suffix={card.currency}
          keyboardType="decimal-pad"
        />
      )}
      <FormChoice
        control={control}
        name="fromId"
        icon="wallet-outline"
        label={t('payment.from')}
        choices={payerChoices}
      />
      {foreign !== null && (
        <FormText
          control={control}
          name="sent"
          label={t('payment.sent')}
          hint={byRate === null ? undefined : t('payment.sentByRate')}
          placeholder={byRate === null ? undefined : editableAmount(byRate, foreign, locale)}
          suffix={foreign}
          keyboardType="decimal-pad"
        />
      )}
      <FormDay control={control} name="date" label={t('common.date')} />
      <Label variant="detail" tone="secondary">
        {t('payment.note')}
      </Label>
    </Page>
  );
}

export function CardPaymentPage({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const card = useCard(route.params.id);
  const { mayAdd } = useAccountAccess(card);
  const payers = useAppSelector(selectWritableAccounts).filter(({ id }) => id !== card?.id);

  if (!card || !mayAdd) return <GonePage title={t('payment.title')} />;
  if (payers.length > 0) return <PaymentForm key={card.id} card={card} payers={payers} />;
  return (
    <Page title={t('payment.title')}>
      <EmptyNotice
        icon="wallet"
        title={t('payment.noPayerTitle')}
        message={t('payment.noPayerMessage')}
        action={{ label: t('accounts.add'), onPress: () => navigation.navigate('AccountForm') }}
      />
    </Page>
  );
}
