import { BudgetPage } from './budget';
import { BudgetAccountsPage } from './budget-accounts';
import { BudgetFormPage } from './budget-form';
import { DeleteAccountPage } from './delete-account';
import { InvitationPage } from './invitation';
import { NewBudgetPage } from './new-budget';
import { SharingPage } from './sharing';

export const sharingScreens = {
  Sharing: { screen: SharingPage, linking: 'sharing' },
  NewBudget: { screen: NewBudgetPage, linking: 'sharing/new' },
  Budget: { screen: BudgetPage, linking: 'sharing/:id' },
  BudgetForm: { screen: BudgetFormPage, linking: 'sharing/:id/edit' },
  BudgetAccounts: { screen: BudgetAccountsPage, linking: 'sharing/:id/accounts' },
  Invitation: { screen: InvitationPage, linking: 'sharing/:id/invite' },
  DeleteAccount: { screen: DeleteAccountPage, linking: 'settings/delete-account' },
};
