import { expect, test } from 'vitest';
import { ERASE_KEY, pressKey, readable, totalOf } from './index.ts';

const typed = (keys) => [...keys].reduce((text, key) => pressKey(text, key === '<' ? ERASE_KEY : key), '');

test.each([
  ['25', 2500],
  ['007', 700],
  [',5', 50],
  ['12,,50', 1250],
  ['1.234,56', 123456],
  ['129<5', 12500],
  ['0.1+0.2', 30],
  ['+20+-5-', 1500],
  ['5-5', 'notPositive'],
  ['1.2345', 'tooManyDecimals'],
  ['999999999999+1', 'tooLarge'],
  ['<', 'required'],
])('the keys %s come to %j', (keys, expected) => {
  const total = totalOf(typed(keys), 'EUR', 'en');
  expect(total.ok ? total.value : total.error).toBe(expected);
});

test('a long sum is spaced for reading', () => {
  expect(readable('1234567.50-1200')).toBe('1\u202f234\u202f567.50 − 1200');
});
