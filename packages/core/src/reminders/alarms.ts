import { noonOf, type Day } from '../calendar/index.ts';
import type { Books } from '../ledger/index.ts';
import type { Reminder } from '../rows/index.ts';
import { activeReminders, earliestFirst } from './agenda.ts';
import { comingOccurrences, firstOpen, type Occurrence } from './occurrences.ts';
import { isAfter, startOf, stepBack, type Repeat, type WallClock } from './schedule.ts';

/** iOS keeps no more pending notifications than this. One that repeats counts once. */
export const MOST_ALARMS = 64;

/** One pending notification. It rings at its day and time, and then by `repeat` without the app's help. */
export interface Alarm extends Occurrence {
  /** Stays the same from one ring to the next. */
  id: string;
  repeat: Repeat;
}

/** What all the days of a repeat have in common. */
const PATTERNS: Record<Repeat, (day: Day) => string | number> = {
  none: (day) => day,
  daily: () => 'all',
  weekly: (day) => noonOf(day).getDay(),
  monthly: (day) => day.slice(8),
  yearly: (day) => day.slice(5),
};

const alarmId = ({ reminderId, day, time }: Occurrence, repeat: Repeat) =>
  [reminderId, repeat, PATTERNS[repeat](day), time].join('_');

/** A daily series is also seven weekly ones, and a monthly series twelve yearly ones. */
const SYSTEM_REPEATS = {
  none: [],
  daily: ['daily', 'weekly'],
  weekly: ['weekly'],
  monthly: ['monthly', 'yearly'],
  yearly: ['yearly'],
} as const;

function* alarmsOf(reminder: Reminder, books: Books, now: WallClock): Generator<Alarm, undefined> {
  const repeats = SYSTEM_REPEATS[reminder.followsStatement ? 'none' : reminder.repeat];
  const inEveryMonth = startOf(reminder).day.slice(8) <= '28';
  const planned = new Set<string>();

  for (const occurrence of comingOccurrences(reminder, books, now.day, now)) {
    if (repeats.some((repeat) => planned.has(alarmId(occurrence, repeat)))) continue;
    const { day, time } = occurrence;
    // The system's repeats begin at once, and know nothing of a month's last day.
    const repeat =
      repeats.find((each) => {
        const dayVaries =
          !inEveryMonth && (each === 'monthly' || (each === 'yearly' && day.slice(5, 7) === '02'));
        return !dayVaries && !isAfter({ day: stepBack(day, each), time }, now);
      }) ?? 'none';
    const id = alarmId(occurrence, repeat);
    yield { ...occurrence, id, repeat };
    if (repeat === repeats[0]) return;
    planned.add(id);
  }
}

/** Each reminder's next alarm comes first. The slots that are left go to later ones, earliest first. */
export function planAlarms(books: Books, now: WallClock): Alarm[] {
  const headOf = (rest: Generator<Alarm, undefined>) => {
    const alarm = rest.next().value;
    return alarm ? [{ alarm, rest }] : [];
  };
  const inOrder = (heads: ReturnType<typeof headOf>) => heads.sort((a, b) => earliestFirst(a.alarm, b.alarm));

  const series = activeReminders(books).map((reminder) => alarmsOf(reminder, books, now));
  const firsts = inOrder(series.flatMap(headOf)).slice(0, MOST_ALARMS);
  const plan = firsts.map(({ alarm }) => alarm);
  const later = firsts.flatMap(({ rest }) => headOf(rest));
  while (plan.length < MOST_ALARMS) {
    const head = inOrder(later).shift();
    if (!head) break;
    plan.push(head.alarm);
    later.push(...headOf(head.rest));
  }
  return plan.sort(earliestFirst);
}

/** The ids of today's single alarms that are due and still open. Android may deliver one late, so they stay. */
export const alarmsUnderWay = (books: Books, now: WallClock): string[] =>
  activeReminders(books).flatMap((reminder) => {
    const first = firstOpen(reminder, books, now.day, now.day);
    return first && !isAfter(first, now) ? alarmId(first, 'none') : [];
  });
