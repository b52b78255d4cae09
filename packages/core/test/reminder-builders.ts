import { blankReminder, startingAt } from '../src/reminders/index.ts';
import { nextId } from './builders.ts';

/** A bill at nine, in euros if it has an amount. */
export const aReminder = (day, { time = '09:00', ...fields } = {}) => ({
  ...blankReminder(nextId(), day),
  ...startingAt({ day, time }),
  title: 'Electricity',
  currency: fields.amount ? 'EUR' : null,
  ...fields,
});
