import type { Id } from '@cardfold/core/rows';
import { eraseUser, signedInUser } from '@cardfold/core/sync';
import { Injectable } from '@nestjs/common';
import { SignInCodes } from '../auth/sign-in-codes.ts';
import { SyncedRows } from '../sync/synced-rows.ts';
import type { WorldLoader } from '../sync/world-loader.ts';

@Injectable()
export class AccountService {
  constructor(
    private readonly rows: SyncedRows,
    private readonly codes: SignInCodes,
  ) {}

  async delete(userId: Id): Promise<void> {
    const { email } = await this.rows.preview({ userId, rule: signedInUser });
    await this.rows.write({
      userId,
      address: email,
      load: (loader) => loadWhatOthersShare(loader, userId, email),
      rule: eraseUser,
      finish: (manager) => this.codes.forget(manager, email),
    });
  }
}

/** Only the rows that concern someone else. Foreign keys take the rest away with the user, unread. */
async function loadWhatOthersShare(loader: WorldLoader, userId: Id, email: string): Promise<void> {
  const memberships = await loader.by('membership', 'email', [email]);
  await loader.budgets(memberships.map(({ budgetId }) => budgetId));
  const accounts = (await loader.by('account', 'ownerId', [userId])).map(({ id }) => id);
  const categories = (await loader.by('category', 'ownerId', [userId])).map(({ id }) => id);
  const plans = (await loader.by('instalmentPlan', 'accountId', accounts)).map(({ id }) => id);

  const namesUser = `"createdBy" = $1 OR "accountId" = ANY($2) OR "toAccountId" = ANY($2)
    OR "categoryId" = ANY($3) OR "instalmentPlanId" = ANY($4)`;
  const hasOthersSide = '"accountId" <> ALL($2) OR "toAccountId" <> ALL($2)';
  await loader.where(
    'transaction',
    `(${namesUser}) AND (${hasOthersSide})`,
    userId,
    accounts,
    categories,
    plans,
  );

  await loader.by('account', 'payFromAccountId', accounts);
  await loader.by('reminder', 'accountId', accounts);
  await loader.by('reminder', 'cardId', accounts);
  await loader.by('reminder', 'categoryId', categories);
  const entries = 'SELECT id FROM transactions WHERE "accountId" = ANY($2) OR "toAccountId" = ANY($2)';
  const notes = await loader.where(
    'note',
    `"ownerId" <> $1 AND "transactionId" IN (${entries})`,
    userId,
    accounts,
  );
  await loader.by(
    'transaction',
    'id',
    notes.flatMap(({ transactionId }) => transactionId ?? []),
  );
}
