import { AccountFormPage } from './account-form';
import { AccountPage } from './account';
import { AccountsPage } from './accounts';
import { CardPaymentPage } from './card-payment';
import { PlanPage } from './plan';
import { StatementDatesPage } from './statement-dates';
import { TrueBalancePage } from './true-balance';

export const accountScreens = {
  Accounts: { screen: AccountsPage, linking: 'accounts' },
  AccountForm: { screen: AccountFormPage, linking: 'accounts/edit' },
  Account: { screen: AccountPage, linking: 'accounts/:id' },
  CardPayment: { screen: CardPaymentPage, linking: 'accounts/:id/payment' },
  StatementDates: { screen: StatementDatesPage, linking: 'accounts/:id/dates/:month' },
  TrueBalance: { screen: TrueBalancePage, linking: 'accounts/:id/balance' },
  Plan: { screen: PlanPage, linking: 'plans/:id' },
};
