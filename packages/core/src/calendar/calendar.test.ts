import { afterEach, expect, test, vi } from 'vitest';
import {
  dayOf,
  daysBetween,
  daysOfMonth,
  firstWeekdayOf,
  formatDay,
  isDay,
  plusDays,
  plusMonths,
  shiftMonth,
} from './index.ts';

afterEach(() => void vi.unstubAllEnvs());

test('an entry made just after midnight in Istanbul keeps its day in New York', () => {
  vi.stubEnv('TZ', 'Europe/Istanbul');
  const day = dayOf(Date.parse('2027-03-16T00:30:00+03:00'));
  vi.stubEnv('TZ', 'America/New_York');
  expect([day, formatDay(day, 'en-US', 'dayMonth')]).toEqual(['2027-03-16', 'Mar 16']);
});

test.each(['UTC', 'Pacific/Kiritimati', 'America/Santiago', 'Europe/Berlin'])(
  'days count alike in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    for (let days = 0; days < 800; days++) {
      const day = new Date(Date.UTC(2027, 0, 1 + days)).toISOString().slice(0, 10);
      expect([plusDays('2027-01-01', days), daysBetween('2027-01-01', day)]).toEqual([day, days]);
    }
    expect(plusMonths('2027-01-31', 1)).toBe('2027-02-28');
    expect(daysOfMonth(shiftMonth('2027-12', 2))).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  },
);

test('only real days from 1900 to 2199 are days', () => {
  expect(
    ['2028-02-29', '2027-02-29', '0000-01-01', '2027-13-01', '2200-01-01', '27-1-1'].filter(isDay),
  ).toEqual(['2028-02-29']);
});

test('a week starts on the locale’s first day', () => {
  expect(['en-US', 'en-GB', 'fr-CA', 'fr-DZ', 'tr', 'ru-RU'].map(firstWeekdayOf)).toEqual([0, 1, 0, 6, 1, 1]);
});
