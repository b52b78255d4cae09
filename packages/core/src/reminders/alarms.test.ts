import fc from 'fast-check';
import { expect, test } from 'vitest';
import { someBooks } from '../../test/builders.ts';
import { aReminder } from '../../test/reminder-builders.ts';
import { plusDays } from '../calendar/index.ts';
import { REPEATS } from '../rows/index.ts';
import { alarmsUnderWay, daysFrom, MOST_ALARMS, planAlarms } from './index.ts';

const NOW = { day: '2027-03-10', time: '12:00' };
const plan = (reminder, now = NOW) => planAlarms(someBooks({ reminder }), now);

const DAYS = Array.from({ length: 1500 }, (_, at) => plusDays('2026-12-01', at));

/** How a phone reads a repeating trigger: from now on, whenever the calendar matches. */
const MATCHES = {
  none: (a, b) => a === b,
  daily: () => true,
  weekly: (a, b) => (Date.parse(a) - Date.parse(b)) % (7 * 86_400_000) === 0,
  monthly: (a, b) => a.slice(8) === b.slice(8),
  yearly: (a, b) => a.slice(5) === b.slice(5),
};

test('with the app closed the phone rings on every open date that the slots reach, once, and on no other', () => {
  const time = fc.constantFrom('09:00', '12:00', '18:00');
  const offset = fc.oneof(fc.integer({ min: -8, max: 8 }), fc.integer({ min: -400, max: 400 }));
  const terms = fc.record({
    start: fc.oneof(offset, fc.constantFrom('2027-01-29', '2027-01-31', '2024-02-29', '2027-02-28')),
    settled: fc.option(offset, { freq: 2 }),
    repeat: fc.constantFrom(...REPEATS),
    time,
  });
  const moment = fc.record({ day: fc.constantFrom(...DAYS.slice(0, 500)), time });

  fc.assert(
    fc.property(fc.array(terms, { minLength: 1, maxLength: 4 }), moment, (all, now) => {
      const dayAt = (at) => (typeof at === 'number' ? plusDays(now.day, at) : at);
      const reminders = all.map(({ start, settled, ...rest }) =>
        aReminder(dayAt(start), { ...rest, settledThrough: dayAt(settled) }),
      );
      const alarms = plan(reminders, now);
      expect(alarms.length).toBeLessThanOrEqual(MOST_ALARMS);
      const later = alarms.filter(
        (alarm) => alarm !== alarms.find(({ reminderId }) => reminderId === alarm.reminderId),
      );
      const reached = (day) => alarms.length < MOST_ALARMS || day < later.at(-1).day;

      for (const { id, dueDate, dueTime, repeat, settledThrough } of reminders) {
        const ahead = (day) => day + dueTime > now.day + now.time;
        const wanted = [];
        for (const day of daysFrom(dueDate, repeat, now.day)) {
          if (day > DAYS.at(-1)) break;
          if (ahead(day) && day > (settledThrough ?? '')) wanted.push(day);
        }
        const rung = alarms
          .filter(({ reminderId }) => reminderId === id)
          .flatMap((alarm) => DAYS.filter((day) => MATCHES[alarm.repeat](day, alarm.day) && ahead(day)))
          .sort();
        expect(rung).toEqual(wanted.filter((day) => reached(day) || rung.includes(day)));
      }
    }),
  );
});

test.each(['daily', 'weekly', 'monthly', 'yearly'])('a %s reminder takes one slot for good', (repeat) => {
  const reminder = aReminder('2027-03-01', { repeat });
  const [alarm, ...others] = plan([reminder]);
  expect([alarm.repeat, others]).toEqual([repeat, []]);
  expect(plan([reminder], { day: '2029-08-20', time: '10:00' })[0].id).toBe(alarm.id);
});

test('the 31st needs single alarms only for February', () => {
  const alarms = plan([aReminder('2027-01-31', { repeat: 'monthly' })]);
  expect(alarms.filter(({ repeat }) => repeat === 'yearly')).toHaveLength(11);
  expect(alarms.filter(({ repeat }) => repeat === 'none').slice(0, 2)).toMatchObject([
    { day: '2028-02-29' },
    { day: '2029-02-28' },
  ]);
});

test('a distant reminder keeps its slot beside a daily one that has yet to begin', () => {
  const alarms = plan([aReminder('2027-06-01', { repeat: 'daily' }), aReminder('2030-01-01')]);
  expect(alarms).toHaveLength(MOST_ALARMS);
  expect(alarms.at(-1).day).toBe('2030-01-01');
});

test('of more reminders than slots, the earliest get them', () => {
  const days = DAYS.slice(200, 300);
  expect(plan([...days].reverse().map((day) => aReminder(day))).map(({ day }) => day)).toEqual(
    days.slice(0, MOST_ALARMS),
  );
});

test('an alarm that fell due today is under way until it is settled', () => {
  const reminder = aReminder(NOW.day);
  const [{ id }] = plan([reminder], { ...NOW, time: '08:00' });
  expect(alarmsUnderWay(someBooks({ reminder: [reminder] }), NOW)).toEqual([id]);
  expect(alarmsUnderWay(someBooks({ reminder: [{ ...reminder, settledThrough: NOW.day }] }), NOW)).toEqual(
    [],
  );
});
