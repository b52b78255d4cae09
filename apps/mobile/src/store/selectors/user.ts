import type { Valuation } from '@cardfold/core/ledger';
import { isLanguage, type Language } from '@cardfold/core/text';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../store';

const languageOf = (tag: string) => tag.split('-')[0];

export const selectToday = ({ device }: State) => device.today;
export const selectRates = ({ device }: State) => device.rates;

export const selectUser = ({ session: { user }, replica }: State) =>
  user && (replica.books.tables.user[user.id] ?? user);

export const selectMainCurrency = (state: State) => selectUser(state)?.mainCurrency ?? 'EUR';

export const selectValuation = createSelector(
  [selectMainCurrency, selectRates],
  (currency, rates): Valuation => ({ currency, rates }),
);

export function selectLanguage(state: State): Language {
  const user = selectUser(state);
  if (user?.setupDone) return user.language;
  return (
    state.device.preferences.language ?? state.device.locale.tags.map(languageOf).find(isLanguage) ?? 'en'
  );
}

/** The app's language with the device's region for it, so that en-GB and de-CH get their own forms. */
export function selectLocale(state: State): string {
  const language = selectLanguage(state);
  return state.device.locale.tags.find((tag) => languageOf(tag) === language) ?? language;
}

export function selectStage(state: State): 'signIn' | 'setup' | 'app' {
  const user = selectUser(state);
  if (!user) return 'signIn';
  return user.setupDone ? 'app' : 'setup';
}
