import { dayOf, daysBetween, formatDay, formatMoment, type Day } from '../calendar/index.ts';
import { formatMoney, type CurrencyCode, type Minor } from '../money/index.ts';
import type { Occurrence } from '../reminders/index.ts';
import type { CardLine, Figure, FiguresFace, NoticeFace, ReminderLine, Urgency } from './face.ts';
import type { DayFigures } from './figures.ts';

export type WidgetNotice = 'signedOut' | 'notReady' | 'noAccounts' | 'outdated';

type Phrase =
  | 'cards.amountAvailable'
  | `common.${'income' | 'spending' | 'today' | 'tomorrow'}`
  | `home.${'totalBalance' | 'monthNet'}`
  | `widget.${WidgetNotice}.${'title' | 'message'}`
  | `widget.due.${'today' | 'tomorrow' | 'later' | 'overdue' | 'nothing'}`
  | `widget.${'add' | 'allCards' | 'hidden' | 'noCards' | 'noReminders' | 'unrated' | 'updated'}`;

/** The user's language. */
export interface Voice {
  locale: string;
  say: (phrase: Phrase, values?: Record<string, string>) => string;
}

export interface Telling extends Voice {
  currency: CurrencyCode;
  showAmounts: boolean;
  now: number;
}

const HOME = 'cardfold://';
const MASK = '••••';

const joined = (separator: string, ...parts: string[]) => parts.filter(Boolean).join(separator);
const urgencyOf = (due: Day, day: Day): Urgency => (due < day ? 'overdue' : due === day ? 'today' : 'later');

const dateOf = (date: Day, day: Day, locale: string) =>
  formatDay(date, locale, date.slice(0, 4) === day.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');

/** The only way for an amount to get into a snapshot. */
const amountOf = ({ showAmounts, locale }: Telling, minor: Minor, currency: CurrencyCode, signed = false) =>
  showAmounts ? formatMoney(minor, currency, locale, { signed }) : '';

function reminderLineOf(occurrence: Occurrence, day: Day, telling: Telling): ReminderLine {
  const { reminderId, title, day: due, amount: minor, currency } = occurrence;
  const { say, locale } = telling;
  const urgency = urgencyOf(due, day);
  const near = (['common.today', 'common.tomorrow'] as const)[daysBetween(day, due)];
  const when =
    urgency === 'overdue' ? say('widget.due.overdue') : near ? say(near) : dateOf(due, day, locale);
  const amount = minor !== null && currency ? amountOf(telling, minor, currency) : '';
  const spoken = joined(', ', title, when, amount);
  return { title, when, urgency, amount, spoken, link: `${HOME}reminders/${reminderId}` };
}

function cardLineOf({ card, position }: DayFigures['cards'][number], day: Day, telling: Telling): CardLine {
  const { say, locale, showAmounts } = telling;
  const bill = position.overdue ?? position.nextPayment;
  const urgency = bill ? urgencyOf(bill.due, day) : 'later';
  const payment = bill
    ? joined(
        ' · ',
        say(`widget.due.${daysBetween(day, bill.due) === 1 ? 'tomorrow' : urgency}`, {
          date: dateOf(bill.due, day, locale),
        }),
        amountOf(telling, bill.remaining, card.currency),
      )
    : say('widget.due.nothing');
  const amount = amountOf(telling, position.available, card.currency);
  const available = amount && say('cards.amountAvailable', { amount });
  return {
    name: card.name,
    available,
    overLimit: showAmounts && position.available < 0,
    used: showAmounts ? Math.round(Math.min(1, position.usage) * 100) / 100 : 0,
    payment,
    urgency,
    spoken: joined(', ', card.name, available, payment),
    link: `${HOME}accounts/${card.id}`,
  };
}

export function figuresFaceOf(
  { day, overview, cards, reminders }: DayFigures,
  telling: Telling,
): FiguresFace {
  const { say, locale, now } = telling;
  const figure = (label: string, minor: Minor, signed = false): Figure => ({
    label,
    amount: amountOf(telling, minor, telling.currency, signed) || MASK,
  });
  const month = formatDay(day, locale, 'month').replace(/^./, (first) => first.toLocaleUpperCase(locale));
  const total = figure(say('home.totalBalance'), overview.total);
  const net = figure(say('home.monthNet', { month }), overview.net, true);
  const income = figure(say('common.income'), overview.income);
  const spending = figure(say('common.spending'), overview.spending);
  const currencies = overview.unrated.join(', ');
  const unrated = currencies && say('widget.unrated', { currencies });
  const spoken = telling.showAmounts
    ? [total, net, income, spending].map(({ label, amount }) => `${label} ${amount}`)
    : [say('widget.hidden')];
  const when =
    dayOf(now) === day
      ? formatMoment(new Date(now), locale, 'time')
      : formatDay(dayOf(now), locale, 'dayMonth');

  return {
    kind: 'figures',
    total,
    income,
    spending,
    net,
    unrated,
    reminders: reminders.map((occurrence) => reminderLineOf(occurrence, day, telling)),
    noReminders: say('widget.noReminders'),
    cards: cards.map((card) => cardLineOf(card, day, telling)),
    noCards: say('widget.noCards'),
    allCards: { spoken: say('widget.allCards'), link: `${HOME}accounts` },
    add: { spoken: say('widget.add'), link: `${HOME}entry` },
    updated: say('widget.updated', { when }),
    spoken: joined('. ', ...spoken, unrated),
    link: HOME,
  };
}

export function noticeFaceOf(notice: WidgetNotice, { say }: Voice): NoticeFace {
  const [title, message] = [say(`widget.${notice}.title`), say(`widget.${notice}.message`)];
  return { kind: 'notice', title, message, spoken: `${title}. ${message}`, link: HOME };
}
