import type { StaticScreenProps } from '@react-navigation/native';
export const reminderScreens = {
  Reminders: { screen: () => null, linking: 'reminders' },
  Reminder: { screen: (_: StaticScreenProps<{ id: string }>) => null, linking: 'reminders/:id' },
};
