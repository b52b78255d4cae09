import { amountsUnder, type WidgetSource } from '@cardfold/core/widget';
import { createSelector } from '@reduxjs/toolkit';
import type { i18n } from 'i18next';
import type { State } from '../store';
import { selectBooks } from './books';
import { selectLockOn } from './lock';
import { selectLanguage, selectLocale, selectStage, selectValuation } from './user';

export const selectAmountsChoice = (state: State) => amountsUnder(state.widget.amounts, selectLockOn(state));

export const selectShowAmounts = (state: State) => selectAmountsChoice(state) !== 'hidden';

function selectWholeBooks(state: State): WidgetSource['books'] {
  const stage = selectStage(state);
  if (stage === 'signIn') return 'signedOut';
  return stage === 'app' && state.replica.complete ? selectBooks(state) : 'notReady';
}

/** All that the widget is made from. It stays the same object until one of its parts changes. */
export const selectWidgetSource = createSelector(
  [
    selectWholeBooks,
    selectValuation,
    selectShowAmounts,
    selectLocale,
    selectLanguage,
    (_: State, words: i18n) => words,
  ],
  (books, valuation, showAmounts, locale, language, words): WidgetSource => ({
    books,
    valuation,
    showAmounts,
    locale,
    say: (phrase, values) => words.t(phrase, { replace: values, lng: language }),
  }),
);
