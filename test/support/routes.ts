import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * The address of every screen behind sign-in, read from the source so that a new one can't be forgotten.
 * `rowsOf(kind)` gives the rows whose ids fill them in.
 */
export function everyAddress(appFolder: string, rowsOf, month: string): string[] {
  const paths = readdirSync(appFolder, { recursive: true })
    .filter((name) => /(screens\.ts|navigator\.tsx)$/.test(name))
    .flatMap((name) => [...readFileSync(join(appFolder, name), 'utf8').matchAll(/linking: '(.*?)'/g)])
    .map(([, path]) => path)
    .filter((path) => !['sign-in', 'setup'].includes(path));

  const idOf = (kind, wanted = (_row) => true) => rowsOf(kind).find(wanted)?.id ?? 'gone';
  const [plan] = rowsOf('instalmentPlan');
  const ids = {
    accounts: plan.accountId,
    plans: plan.id,
    goals: idOf('goal'),
    reminders: idOf('reminder', ({ amount }) => amount),
    sharing: idOf('budget'),
    drafts: 'gone',
  };
  return [
    ...paths.map((path) => path.replace(':id', ids[path.split('/')[0]]).replace(':month', month)),
    `accounts/${idOf('account', ({ type }) => type !== 'credit')}`,
    `accounts/edit?id=${plan.accountId}`,
    `entry?id=${idOf('transaction', ({ instalmentPlanId }) => instalmentPlanId)}`,
    `entry?id=${idOf('transaction', ({ toAccountId, accountId }) => toAccountId && accountId)}`,
    `notes/edit?id=${idOf('note', ({ transactionId }) => transactionId)}`,
  ];
}
