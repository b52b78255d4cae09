import { screen } from '@testing-library/react-native';
import { aCard } from '../../../packages/core/test/card-builders';
import { anAccount, anEntry, signedInApp } from './support/device';
import { press, renderApp } from './support/screens';

test('a card takes a purchase in instalments, and its statement is paid in two taps', async () => {
  const card = aCard();
  const transaction = [anEntry(card, '120.00', { date: '2027-02-01' })];
  await renderApp(await signedInApp({ account: [card, anAccount()], transaction }), `accounts/${card.id}`);
  expect(await screen.findByTestId('last-statement')).toHaveTextContent(/Overdue€120\.00/);

  await press(/Add a plan/);
  await press('3', 'radio');
  for (const key of ['Done', '6', '0', '0']) await press(key);
  expect(screen.getByText('3 × €200.00, March to May')).toBeVisible();
  await press('Save');
  expect(await screen.findByTestId('card-available')).toHaveTextContent('€280.00');

  await press('Record payment');
  await press('Record €120.00');
  expect(await screen.findByTestId('card-available')).toHaveTextContent('€400.00');
});
