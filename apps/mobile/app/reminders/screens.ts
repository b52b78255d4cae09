import { ReminderPage } from './reminder';
import { ReminderFormPage } from './reminder-form';
import { ReminderPaymentPage } from './reminder-payment';
import { RemindersPage } from './reminders';

export const reminderScreens = {
  Reminders: { screen: RemindersPage, linking: 'reminders' },
  ReminderForm: { screen: ReminderFormPage, linking: 'reminders/edit' },
  Reminder: { screen: ReminderPage, linking: 'reminders/:id' },
  ReminderPayment: { screen: ReminderPaymentPage, linking: 'reminders/:id/pay' },
};
