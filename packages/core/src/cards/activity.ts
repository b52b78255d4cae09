import { monthOf, type Day, type DayRange } from '../calendar/index.ts';
import { bucketsIn, effectOn, type Ledger, type MonthBucket } from '../ledger/index.ts';
import type { Minor } from '../money/index.ts';
import type { Id, Transaction } from '../rows/index.ts';

/** Keeps results for as long as the bucket or ledger that they came from, which never changes. */
function memory<Value>() {
  const sources = new WeakMap<object, Map<string, Value>>();
  return (source: object, key: string, work: () => Value): Value => {
    const known = sources.get(source) ?? new Map<string, Value>();
    const value = known.get(key) ?? work();
    sources.set(source, known.set(key, value));
    return value;
  };
}

const recallRows = memory<Transaction[]>();
const recallMovement = memory<Movement>();

const rowsOfBucket = (cardId: Id, bucket: MonthBucket) =>
  recallRows(bucket, cardId, () =>
    (bucket.rows ?? []).filter((row) => row.accountId === cardId || row.toAccountId === cardId),
  );

/** A card's loaded rows in a range, newest first. */
export const cardRows = (cardId: Id, ledger: Ledger, { from, to }: Partial<DayRange> = {}): Transaction[] =>
  bucketsIn(ledger, { from, to }).flatMap((bucket) =>
    rowsOfBucket(cardId, bucket).filter(({ date }) => (!from || date >= from) && (!to || date <= to)),
  );

interface Movement {
  charged: Minor;
  /** Credits and payments. */
  received: Minor;
}

/** Everything dated up to a day. It reads the rows of that day's month only, and totals for the rest. */
export const movementThrough = (cardId: Id, ledger: Ledger, day: Day): Movement =>
  recallMovement(ledger, `${cardId} ${day}`, () => addUpThrough(cardId, ledger, day));

function addUpThrough(cardId: Id, ledger: Ledger, day: Day): Movement {
  const lastMonth = monthOf(day);
  const movement = { charged: 0, received: 0 };
  for (const month in ledger) {
    const flow = month < lastMonth && ledger[month]?.flows[cardId];
    if (!flow) continue;
    movement.received += flow[0];
    movement.charged += flow[1];
  }
  const bucket = ledger[lastMonth];
  for (const row of bucket ? rowsOfBucket(cardId, bucket) : []) {
    if (row.date > day) continue;
    const effect = effectOn(cardId, row);
    movement[effect > 0 ? 'received' : 'charged'] += Math.abs(effect);
  }
  return movement;
}
