import { changeBudget, createBudget, eraseUser, shareAccount } from '@cardfold/core/sync';
import { screen } from '@testing-library/react-native';
import { syncNow } from '../src/store/actions/sync';
import { anAccount, anEntry, memoryServices, signedInApp } from './support/device';
import { press, renderApp } from './support/screens';

async function ownerOfABudget() {
  const services = memoryServices();
  const { rows, withToken } = services.backend;
  services.backend.withToken = (userId) => ({
    ...withToken(userId),
    eraseUser: async () => rows.write(userId, eraseUser),
  });
  const joint = anAccount();
  const app = await signedInApp({ account: [joint], transaction: [anEntry(joint, '200.00')] }, services);
  rows.write(app.store.getState().session.user.id, (write) => {
    const { id } = createBudget(write, { name: 'Keller household' });
    changeBudget(write, id, { monthlyLimit: '800' });
    shareAccount(write, id, joint.id);
  });
  await app.store.dispatch(syncNow());
  return app;
}

test('a budget shows what is left of its limit, and leads to the invitation', async () => {
  await renderApp(await ownerOfABudget(), 'sharing');
  await press(/Keller household/, 'link');
  expect(screen.getByText('25%')).toBeOnTheScreen();
  expect(screen.getByText('€600.00 left of €800.00')).toBeOnTheScreen();
  await press('Invite someone');
  await press('Send invitation');
  expect(await screen.findByText('Enter an address such as name@example.com.')).toBeOnTheScreen();
});

test('deleting the account asks twice, then clears the phone', async () => {
  const app = await ownerOfABudget();
  const { storage, secrets, backend } = app.services;
  await renderApp(app, 'settings/delete-account');
  expect(await screen.findByText(/“Keller household” will be deleted/)).toBeOnTheScreen();
  await press('Delete my account');
  await press('Continue');
  expect(backend.rows.world.all('user')).toHaveLength(1);
  await press('Delete for good');
  expect(await screen.findByText('Your account and its data have been deleted.')).toBeOnTheScreen();
  expect([await storage.keys('user/'), [...secrets.values], backend.rows.world.all('user')]).toEqual([
    [],
    [],
    [],
  ]);
});
