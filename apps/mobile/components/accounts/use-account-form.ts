import {
  accountFormSchema,
  accountInputOf,
  onOldDays,
  withDetails,
  type AccountDetails,
  type AccountInput,
} from '@cardfold/core/accounts';
import {
  changeDays,
  isCard,
  periodHolding,
  withDays,
  type Card,
  type DaysChange,
} from '@cardfold/core/cards';
import { hasTransactions } from '@cardfold/core/ledger';
import type { CurrencyCode } from '@cardfold/core/money';
import { BLANK_ACCOUNT, put, type Account, type Change } from '@cardfold/core/rows';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardWords } from '@/components/cards/use-card-words';
import { useAsk } from '@/components/ui';
import { ACCOUNT_SWATCHES } from '@/constants/theme';
import { useFormats } from '@/hooks/use-formats';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useApp, useAppSelector } from '@/hooks/use-store';
import { selectAccounts, selectBooks } from '@/src/store/selectors/books';
import { selectToday } from '@/src/store/selectors/user';

const SWATCHES = Object.values(ACCOUNT_SWATCHES);
/** Neighbouring swatches look alike, so each new account's colour is three further on. */
const SWATCH_STEP = 3;

/** Gives the edit that moves a card to other days, once the user has said since when they apply. */
function useDaysChange() {
  const { t } = useTranslation();
  const { store } = useApp();
  const { day } = useFormats();
  const { span } = useCardWords();
  const ask = useAsk();
  const today = useAppSelector(selectToday);

  return async (card: Card, days: Card): Promise<Change[] | null> => {
    const outcome = (how: DaysChange) => {
      const period = periodHolding(withDays(card, days, how, today), today);
      return `${span(period)}, ${t('cards.hint.due', { date: day(period.due) })}`;
    };
    const books = () => selectBooks(store.getState());
    const how = hasTransactions(card.id, books().ledger)
      ? await ask({
          title: t('matching.daysTitle'),
          message: t('matching.daysMessage', {
            fromNowOn: outcome('fromNowOn'),
            correction: outcome('correction'),
          }),
          choices: [
            { value: 'fromNowOn', label: t('matching.fromNowOn') },
            { value: 'correction', label: t('matching.correction') },
          ],
        })
      : 'correction';
    if (!how) return null;
    const edit = changeDays(card, books(), days, how, today);
    return edit.ok
      ? edit.value
      : ask({ title: t('failures.title'), message: t(`cards.problems.${edit.error}`), choices: [] });
  };
}

/** The form for a stored account, or without one for a new account in the given currency. */
export function useAccountForm(stored: Account | undefined, currency: CurrencyCode) {
  const { locale } = useFormats();
  const changeOfDays = useDaysChange();
  const [id] = useState(useApp().newId);
  const openedOn = useAppSelector(selectToday);
  const count = useAppSelector((state) => selectAccounts(state).length);
  const color = SWATCHES[(count * SWATCH_STEP) % SWATCHES.length] ?? ACCOUNT_SWATCHES.indigo;
  const account: Account = stored ?? {
    ...BLANK_ACCOUNT,
    id,
    name: '',
    type: 'debit',
    currency,
    openingBalance: '0',
    color,
    openedOn,
  };

  const form = useSchemaForm<AccountInput, AccountDetails>(
    (values) => accountFormSchema(values, locale),
    accountInputOf(account, locale),
  );
  const submit = (save: (changes: Change[]) => Promise<boolean>, onSaved?: () => void) =>
    form.submit(async (details) => {
      const edited = withDetails(account, details);
      const before = isCard(edited) && onOldDays(account, edited);
      const changes = before ? await changeOfDays(before, edited) : [put('account', edited)];
      return changes !== null && save(changes);
    }, onSaved);
  return { form, submit };
}

export type AccountForm = ReturnType<typeof useAccountForm>['form'];
