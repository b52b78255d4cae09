import { accountsInOrder, categoriesOf } from '../ledger/index.ts';
import type { Id } from '../rows/index.ts';
import { batchesOf, textPiece, type ExportJob, type FilePiece } from './job.ts';

/** Goes up when a field is removed or changes its meaning. */
const VERSION = 1;

/** An object's fields without the braces around them. */
const fieldsOf = (object: object) => JSON.stringify(object, null, 2).slice(2, -2);

export function* jsonPieces(job: ExportJob): Generator<FilePiece> {
  const { books, scope, entries, valuation, names, exportedAt } = job;
  const { tables, userId } = books;
  const head = fieldsOf({
    format: 'cardfold',
    version: VERSION,
    exportedAt,
    from: scope.from ?? null,
    to: scope.to ?? null,
    userId,
    mainCurrency: valuation.currency,
    accounts: accountsInOrder(tables.account).filter(({ id }) => scope.accountIds.includes(id)),
  });
  yield textPiece(`{\n${head},\n  "transactions": [`, 0);

  const used = new Set<Id | null>();
  for (const { rows, start, end } of batchesOf(job)) {
    for (const row of rows) used.add(row.categoryId).add(row.instalmentPlanId);
    yield textPiece((start > 0 ? ',' : '') + rows.map((row) => `\n    ${JSON.stringify(row)}`).join(), end);
  }

  const tail = fieldsOf({
    instalmentPlans: Object.values(tables.instalmentPlan).filter(({ id }) => used.has(id)),
    categories: categoriesOf(tables.category, userId)
      .filter(({ id, foreign }) => !foreign || used.has(id))
      .map(({ id, kind, icon, hidden, key }) => ({
        id,
        name: names.get(id),
        kind,
        icon,
        hidden,
        builtIn: key !== null,
      })),
    reminders: Object.values(tables.reminder),
    goals: Object.values(tables.goal),
    goalContributions: Object.values(tables.goalContribution),
    notes: Object.values(tables.note),
  });
  yield textPiece(`\n  ],\n${tail}\n}\n`, entries.length);
}
