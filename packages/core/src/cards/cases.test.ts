import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { describe, expect, test } from 'vitest';
import { anAccount, anEntry, nextId } from '../../test/builders.ts';
import { aCard, aPayment, liveRows } from '../../test/card-builders.ts';
import { balanceOf, ledgerOf } from '../ledger/index.ts';
import { decimalOf, fitToCurrency, negate } from '../money/index.ts';
import { newPlan, periodHolding, positionOf, statementOf } from './index.ts';

const { CARD_CASES, INIT_CWD = '.' } = process.env;
const file = CARD_CASES ? resolve(INIT_CWD, CARD_CASES) : new URL('cases/cards.json', import.meta.url);
const { periods = [], instalments = [], positions = [] } = JSON.parse(readFileSync(file, 'utf8'));

const minor = (text, { currency }) => fitToCurrency(text, currency).value;
const decimal = (text, card) => decimalOf(minor(text, card), card.currency);

const cardOf = ({ limit, openingDebt = '0', openingBilled = null, ...fields }) =>
  aCard({
    ...fields,
    creditLimit: decimal(limit, fields),
    openingBalance: decimalOf(negate(minor(openingDebt, fields)), fields.currency),
    openingBilled: openingBilled && decimal(openingBilled, fields),
  });

function rowsOf(card, { kind, date, instalments: count = 1, ...entry }) {
  const amount = decimal(entry.amount, card);
  if (count > 1) return liveRows(newPlan(card, nextId(), { total: minor(amount, card), count, date }).value);
  if (kind === 'payment') return aPayment(card, amount, date);
  const fields = {
    purchase: {},
    refund: { type: 'income', refund: true },
    income: { type: 'income' },
    transferOut: { type: 'transfer', toAccountId: anAccount().id, toAmount: amount },
  }[kind];
  if (!fields) throw new Error(`Unknown kind of entry: ${kind}`);
  return anEntry(card, amount, { date, ...fields });
}

const inDecimals = (figures, { currency }) =>
  Object.fromEntries(
    Object.entries(figures).map(([key, value]) => [
      key,
      typeof value === 'number' && key !== 'usage' ? decimalOf(value, currency) : value,
    ]),
  );

describe('worked cases', () => {
  test.each(periods)('period: $name', ({ card, date, expect: expected }) => {
    expect(periodHolding(cardOf(card), date)).toMatchObject(expected);
  });

  test.each(instalments)('instalments: $name', ({ card, total, count, date, expect: expected }) => {
    const plan = newPlan(cardOf(card), nextId(), { total: minor(total, card), count, date });
    const rows = plan.ok && liveRows(plan.value).map((row) => ({ date: row.date, amount: row.amount }));
    expect(rows || 'refused').toEqual(expected);
  });

  test.each(positions)('position: $name', ({ card: fields, entries, today, expect: expected }) => {
    const card = cardOf(fields);
    const ledger = ledgerOf(entries.flatMap((entry) => rowsOf(card, entry)));
    const statements = (expected.statements ?? []).map(({ closes }) =>
      inDecimals(statementOf(card, ledger, periodHolding(card, closes).month, today), card),
    );
    const figures = { ...positionOf(card, ledger, today), balance: balanceOf(card, ledger) };
    expect({ ...inDecimals(figures, card), statements }).toMatchObject(expected);
  });
});
