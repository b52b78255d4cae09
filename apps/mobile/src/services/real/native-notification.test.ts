import { readFileSync } from 'node:fs';
import { readNotice } from '@cardfold/core/notices';
import { expect, test } from 'vitest';
import { aNativeNotification, CODE, PURCHASE } from '../../../test/support/notifications';
import { fromNative } from './native-notification';

const posted = (fields) => fromNative(aNativeNotification(fields));
const read = (fields) => readNotice(posted(fields).notice);

test.each([
  { title: CODE },
  { title: 'A title that is longer than the big one', bigTitle: CODE },
  { text: CODE },
  { bigText: CODE },
  { lines: [CODE] },
  { others: [CODE] },
  { messages: [CODE, PURCHASE].map((text) => ({ text, time: 0 })) },
])('a code beside a purchase drops it: %j', (fields) => {
  expect(read({ text: PURCHASE, bigText: PURCHASE, ...fields })).toEqual({ result: 'secret' });
});

test.each([
  { text: 'Card spend 45.0…', bigText: PURCHASE },
  { text: 'New payment', lines: [PURCHASE] },
  {
    text: PURCHASE,
    messages: ['Card spend 120.00 TRY at The Long Bookshop', PURCHASE].map((text) => ({ text, time: 0 })),
  },
])('the fullest body, or a conversation’s latest message, is parsed: %j', (fields) => {
  expect(read(fields).payment).toMatchObject({ amount: '45.00', merchant: 'Market' });
});

test('Android’s placeholder for hidden text makes no draft', () => {
  expect(read({ title: 'N26', text: 'Sensitive notification content hidden' }).result).not.toBe('draft');
});

test('the app’s own time is used only if it is believable', () => {
  const postTime = Date.UTC(2027, 2, 10);
  const timeOf = (when) => posted({ postTime, when }).postedAt;
  expect(timeOf(postTime - 3_600_000)).toBe(postTime - 3_600_000);
  expect([0, postTime / 1000, postTime + 3_600_000].map(timeOf)).toEqual([postTime, postTime, postTime]);
});

test('these tests use the fields that the Kotlin sends', () => {
  const folder = '../../../modules/bank-notifications/android/src/main/java/expo/modules/banknotifications';
  const kotlin = readFileSync(new URL(`${folder}/NotificationFields.kt`, import.meta.url), 'utf8');
  const sent = [...kotlin.matchAll(/^ +"(\w+)" to/gm)].map(([, name]) => name);
  expect(sent).toEqual(Object.keys(aNativeNotification()));
});
