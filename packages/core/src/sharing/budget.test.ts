import { expect, test } from 'vitest';
import { budgetFormSchema, budgetInputOf, limitStanding, membersOf } from './index.ts';

test.for([
  [20_000, { left: 60_000, fraction: 0.25 }],
  [80_000, { left: 0, fraction: 1 }],
  [100_000, { left: -20_000, fraction: 1.25 }],
  [-500, { left: 80_500, fraction: 0 }],
])('spending %i of a limit of 800.00', ([spent, standing]) => {
  expect(limitStanding({ monthlyLimit: '800.00' }, spent)).toEqual({ limit: 80_000, ...standing });
});

test.for(['en', 'de', 'fr', 'tr', 'ru'])('an untouched form gives the budget back in %s', (locale) => {
  for (const [currency, monthlyLimit] of [
    ['EUR', '1234.50'],
    ['JPY', '1500'],
    ['KWD', '1.500'],
    ['EUR', null],
  ]) {
    const budget = { name: 'Home', currency, monthlyLimit };
    expect(budgetFormSchema(currency, locale).parse(budgetInputOf(budget, locale))).toEqual(budget);
  }
});

test('members come owner first and invitations last, without those who have gone', () => {
  const memberships = [
    ['a', 'viewer', 'invited'],
    ['b', 'editor', 'removed'],
    ['d', 'editor', 'active'],
    ['c', 'viewer', 'active'],
    ['e', 'owner', 'active'],
    ['f', 'owner', 'active', 'another'],
  ].map(([email, role, status, budgetId = 'home']) => ({ email, role, status, budgetId }));
  expect(membersOf('home', memberships).map(({ email }) => email)).toEqual(['e', 'c', 'd', 'a']);
});
