import {
  accountFormSchema,
  accountInputOf,
  type AccountDetails,
  type AccountInput,
} from '@cardfold/core/accounts';
import type { CurrencyCode } from '@cardfold/core/money';
import { BLANK_ACCOUNT, put, type Account, type Change } from '@cardfold/core/rows';
import { useState } from 'react';
import { ACCOUNT_SWATCHES } from '@/constants/theme';
import { useFormats } from '@/hooks/use-formats';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useApp, useAppSelector } from '@/hooks/use-store';
import { selectAccounts } from '@/src/store/selectors/books';
import { selectToday } from '@/src/store/selectors/user';

const SWATCHES = Object.values(ACCOUNT_SWATCHES);

/** The form for a stored account, or without one for a new account in the given currency. */
export function useAccountForm(stored: Account | undefined, currency: CurrencyCode) {
  const { locale } = useFormats();
  const [id] = useState(useApp().newId);
  const openedOn = useAppSelector(selectToday);
  const count = useAppSelector((state) => selectAccounts(state).length);
  const color = SWATCHES[count % SWATCHES.length] ?? ACCOUNT_SWATCHES.indigo;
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
  const submit = (save: (changes: Change[]) => Promise<boolean>) =>
    form.submit((details) => save([put('account', { ...account, ...details })]));
  return { form, submit };
}

export type AccountForm = ReturnType<typeof useAccountForm>['form'];
