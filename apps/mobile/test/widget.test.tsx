import { screen } from '@testing-library/react-native';
import { aCard } from '../../../packages/core/test/card-builders';
import { aReminder } from '../../../packages/core/test/reminder-builders';
import { anAccount, memoryServices, signedInApp } from './support/device';
import { memoryWidget } from './support/memory-widget';
import { press, renderApp } from './support/screens';

async function appWithWidget(widget = memoryWidget()) {
  const rows = {
    account: [anAccount({ openingBalance: '100.00' }), aCard()],
    reminder: [aReminder('2027-03-11')],
  };
  const app = await signedInApp(rows, memoryServices({ widget }));
  await jest.advanceTimersByTimeAsync(1000);
  return { app, widget };
}

test.each([
  ['the widget', (face) => face, 'heading', 'Home'],
  ['its plus', (face) => face.add, 'button', '7'],
  ['a reminder', (face) => face.reminders[0], 'heading', /Electricity|Reminder$/],
  ['a card', (face) => face.cards[0], 'heading', 'Visa'],
])('a tap on %s opens its screen from a cold start', async (_, targetOf, role, name) => {
  const { app, widget } = await appWithWidget();
  await renderApp(app, targetOf(widget.face()).link.replace('cardfold://', ''));
  expect(await screen.findByRole(role, { name })).toBeTruthy();
});

test('the Widget page hides amounts, and says so when the launcher can’t add the widget', async () => {
  const { app, widget } = await appWithWidget(Object.assign(memoryWidget(), { pin: async () => false }));
  await renderApp(app, 'settings/widget');
  expect(await screen.findByLabelText(/^Preview of the widget. Total balance €100.00/)).toBeTruthy();
  await press(/Show amounts/, 'switch');
  expect(screen.getByLabelText(/Amounts are hidden/)).toBeTruthy();
  expect(widget.face().total.amount).toBe('••••');
  await press('Add to home screen');
  expect(await screen.findByText(/Follow the steps instead/)).toBeTruthy();
});
