import { expect, test } from 'vitest';
import { aCard } from '../../test/card-builders.ts';
import { accountSchema } from '../rows/index.ts';
import { accountFormSchema, accountInputOf, withDetails } from './index.ts';

const card = aCard({
  openingBalance: '-400.00',
  openingBilled: '250.00',
  last4: '0042',
  minimumPercent: 12.5,
});

function submitted(account, fields = {}, locale = 'de') {
  const input = { ...accountInputOf(account, locale), ...fields };
  const { data, error } = accountFormSchema(input, locale).safeParse(input);
  return data ? accountSchema.parse(withDetails(account, data)) : error.issues.map(({ message }) => message);
}

test.each(['en', 'de', 'fr', 'tr', 'ru'])('a card saved untouched in %s stays as it was', (locale) => {
  for (const each of [card, aCard(), aCard({ openingBalance: '650.00', openingBilled: '-800.00' })])
    expect(submitted(each, {}, locale)).toEqual(each);
});

test.each(['2,35', '2.35 %', '%2,35'])('%s is a percentage', (minimumPercent) => {
  expect(submitted(card, { minimumPercent }).minimumPercent).toBe(2.35);
});

test.each([
  [{ creditLimit: '' }, 'required'],
  [{ dueDay: null }, 'cards.problems.noDay'],
  [{ openingBilled: '400,01' }, 'cards.problems.billedAboveOwed'],
  [{ last4: '123' }, 'notFourDigits'],
  [{ minimumPercent: '0' }, 'notAPercent'],
  [{ minimumPercent: '101' }, 'notAPercent'],
  [{ minimumPercent: '1e1' }, 'notAPercent'],
])('%o is refused: %s', (fields, problem) => {
  expect(submitted(card, fields)).toEqual([problem]);
});

test('another type of account drops whatever was left in the card’s fields', () => {
  expect(submitted(card, { type: 'cash', creditLimit: 'lots', last4: '1' })).toMatchObject({
    creditLimit: null,
    statementDay: null,
    openingBilled: null,
    last4: null,
  });
});
