import { expect, test } from 'vitest';
import { progressOf } from './index.ts';

const progress = (targetDate, ...amounts) =>
  progressOf(
    { id: 'g', target: '1000.00', targetDate },
    Object.fromEntries(amounts.map((amount, id) => [id, { id, goalId: 'g', amount, date: '2027-01-01' }])),
    '2027-03-10',
  );

test.each([
  ['six whole months', '2027-09-10', ['400.00'], { saved: 40000, fraction: 0.4, perMonth: 10000 }],
  ['a day short of six', '2027-09-09', ['400.00'], { perMonth: 12000 }],
  ['rounded up, so that it is enough', '2027-06-10', [], { perMonth: 33334 }],
  ['under a month', '2027-03-10', ['1.00'], { perMonth: 99900, late: false }],
  ['past its date', '2027-03-09', [], { perMonth: null, late: true }],
  ['no date', null, [], { perMonth: null, late: false }],
  ['a cent short', null, ['999.99'], { fraction: 0.99, remaining: 1 }],
  ['passed', '2027-01-01', ['700.00', '500.00'], { fraction: 1.2, remaining: 0, late: false }],
])('a goal’s progress: %s', (_, date, amounts, expected) => {
  expect(progress(date, ...amounts)).toMatchObject(expected);
});
