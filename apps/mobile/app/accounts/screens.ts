import { AccountFormPage } from './account-form';
import { AccountPage } from './account';
import { AccountsPage } from './accounts';

export const accountScreens = {
  Accounts: { screen: AccountsPage, linking: 'accounts' },
  AccountForm: { screen: AccountFormPage, linking: 'accounts/edit' },
  Account: { screen: AccountPage, linking: 'accounts/:id' },
};
