import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceFileSharer } from '../src/services/real/file-sharer';
import { endSession } from '../src/store/actions/session';
import { anAccount, anEntry, memoryServices, signedInApp } from './support/device';
import { press, renderApp } from './support/screens';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the share sheet offers a CSV of March, and signing out removes the file', async () => {
  const account = anAccount();
  const transaction = [anEntry(account, '7.00', { date: '2027-02-28' }), anEntry(account, '12.50')];
  const app = await signedInApp(
    { account: [account], transaction },
    memoryServices({ files: deviceFileSharer() }),
  );
  await renderApp(app, 'export');
  await press('CSV', 'radio');
  await press('This month');
  await screen.findByText('1 entry');
  await press('Export');

  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [address, { mimeType }] = shareAsync.mock.calls[0];
  expect(mimeType).toBe('text/csv');
  const lines = (await new File(address).text()).split('\r\n');
  expect(lines.slice(1, -1)).toEqual(['2027-03-10,Expense,-12.50,EUR,,Everyday,,,,,,,']);

  screen.unmount();
  await app.store.dispatch(endSession('signedOut'));
  expect(new File(address).exists).toBe(false);
});
