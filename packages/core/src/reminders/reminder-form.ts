import * as z from 'zod';
import type { Day } from '../calendar/index.ts';
import { orBlank, typedAmount } from '../forms/index.ts';
import type { Books } from '../ledger/index.ts';
import { editableAmount, minorOf, type CurrencyCode } from '../money/index.ts';
import { field, reminderSchema, type Id, type Reminder } from '../rows/index.ts';
import { startingAt } from './edits.ts';
import { firstOpen } from './occurrences.ts';
import { startOf } from './schedule.ts';

/** An amount keeps its currency until another account is chosen. Null leaves it to the main currency. */
export function currencyFor(
  reminder: Reminder,
  accountId: Id | null,
  { tables }: Books,
): CurrencyCode | null {
  const ofAccount = tables.account[accountId ?? '']?.currency ?? null;
  return accountId === reminder.accountId
    ? (reminder.currency ?? ofAccount)
    : (ofAccount ?? reminder.currency);
}

export function reminderFormSchema(currency: CurrencyCode, locale: string) {
  const { title, kind, repeat, dueTime } = reminderSchema.shape;
  return z
    .object({
      title,
      kind,
      repeat,
      day: field.day,
      time: dueTime.unwrap().unwrap(),
      amount: orBlank(typedAmount(currency, locale)),
      accountId: field.id.nullable(),
      categoryId: field.id.nullable(),
      cardId: field.id.nullable(),
    })
    .refine((input) => input.kind !== 'card_payment' || !input.cardId || input.cardId !== input.accountId, {
      path: ['accountId'],
      message: 'reminders.paysItself',
    });
}

export type ReminderInput = z.input<ReturnType<typeof reminderFormSchema>>;
export type ReminderDetails = z.output<ReturnType<typeof reminderFormSchema>>;

/** The form shows the first day that is still open, not the day on which the series began. */
export function reminderInputOf(reminder: Reminder, books: Books, today: Day, locale: string): ReminderInput {
  const { title, kind, repeat, amount, currency, accountId, categoryId, cardId } = reminder;
  const { day, time } = firstOpen(reminder, books, today) ?? startOf(reminder);
  const typed = amount && currency ? editableAmount(minorOf(amount), currency, locale) : '';
  return { title, kind, repeat, day, time, amount: typed, accountId, categoryId, cardId };
}

/**
 * Another day or repeat begins a new series. Otherwise the old one goes on, so that renaming a reminder
 * while it shows 28 February does not take it off the 31st.
 */
export function withDetails(
  reminder: Reminder,
  { day, time, ...details }: ReminderDetails,
  shown: { day: Day; currency: CurrencyCode },
): Reminder {
  const sameDay = day === shown.day;
  const sameSeries = sameDay && details.repeat === reminder.repeat;
  return {
    ...reminder,
    ...details,
    ...startingAt({ day: sameSeries ? startOf(reminder).day : day, time }),
    settledThrough: sameDay ? reminder.settledThrough : null,
    currency: details.amount === null ? null : shown.currency,
    categoryId: details.kind === 'card_payment' ? null : details.categoryId,
    cardId: details.kind === 'card_payment' ? details.cardId : null,
  };
}
