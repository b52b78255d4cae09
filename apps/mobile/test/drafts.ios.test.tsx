import { screen } from '@testing-library/react-native';
import { deviceNotificationSource } from '@/src/services/real/notification-source';
import { memoryServices, signedInApp } from './support/device';
import { renderApp } from './support/screens';

test('an iPhone says that drafting needs Android, and has no switch for it', async () => {
  const app = await signedInApp({}, memoryServices({ notificationSource: deviceNotificationSource() }));
  await renderApp(app, 'settings/drafts');
  expect(await screen.findByText('Automatic drafting needs Android')).toBeVisible();
  expect(screen.queryByRole('switch')).toBeNull();
});
