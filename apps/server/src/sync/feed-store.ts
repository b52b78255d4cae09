import { PULL_PAGE_ROWS } from '@cardfold/core/protocol';
import type { Id, RowRef } from '@cardfold/core/rows';
import {
  isBuiltInCategory,
  refsToStamp,
  stampBase,
  type Notice,
  type Pointer,
  type Stamp,
} from '@cardfold/core/sync';
import type { EntityManager } from 'typeorm';

export type Heads = Map<Id, Stamp>;

/** Each user's feed of pointers, and the lock that keeps its stamps in commit order. */
export class FeedStore {
  constructor(private readonly manager: EntityManager) {}

  /** A page, and one more pointer if there is one. */
  pointersAfter(userId: Id, since: Stamp): Promise<Pointer[]> {
    return this.manager.query(
      'SELECT kind, id, stamp FROM feed WHERE "userId" = $1 AND stamp > $2 ORDER BY stamp LIMIT $3',
      [userId, since, PULL_PAGE_ROWS + 1],
    );
  }

  /**
   * Locks the writer, everyone who shares a budget with them, and `others`. Id order rules out a deadlock.
   * Until the transaction ends nobody else can stamp these feeds, or change who sees these users' rows.
   */
  async lockHeads(writerId: Id, others: Id[]): Promise<Heads> {
    const users = await this.manager.query<{ id: Id; head: Stamp }[]>(
      `SELECT id, head FROM users WHERE id = ANY($1::uuid || $2::uuid[] || ARRAY(
         SELECT theirs."userId" FROM memberships own JOIN memberships theirs USING ("budgetId")
         WHERE own."userId" = $1 AND own.status = 'active' AND theirs.status = 'active'))
       ORDER BY id FOR NO KEY UPDATE`,
      [writerId, others],
    );
    return new Map(users.map(({ id, head }) => [id, head]));
  }

  /** What comes and goes with each of these accounts. What was deleted before is no newcomer's business. */
  async historyOf(accounts: Notice[]): Promise<Notice[]> {
    const notices: Notice[] = [];
    for (const accountId of new Set(accounts.map(({ id }) => id))) {
      const refs = await this.manager.query<RowRef[]>(
        `WITH entries AS (
           SELECT id, "categoryId" FROM transactions WHERE ("accountId" = $1 OR "toAccountId" = $1) AND NOT deleted)
         SELECT 'transaction' AS kind, id FROM entries
         UNION ALL SELECT DISTINCT 'category', "categoryId" FROM entries WHERE "categoryId" IS NOT NULL
         UNION ALL SELECT 'instalmentPlan', id FROM instalment_plans WHERE "accountId" = $1 AND NOT deleted`,
        [accountId],
      );
      const synced = refs.filter(({ kind, id }) => kind !== 'category' || !isBuiltInCategory(id));
      for (const { userId } of accounts.filter(({ id }) => id === accountId)) {
        for (const { kind, id } of synced) notices.push({ userId, kind, id });
      }
    }
    return notices;
  }

  /** Moves each row's pointer to the end of its user's feed. The users must be locked. */
  async stamp(notices: Notice[], heads: Heads, now: number): Promise<void> {
    for (const [userId, head] of heads) {
      const refs = refsToStamp(notices, userId);
      if (refs.length === 0) continue;
      await this.manager.query(
        `WITH moved AS (UPDATE users SET head = $2::bigint + cardinality($4::uuid[]) WHERE id = $1 RETURNING id)
         INSERT INTO feed ("userId", kind, id, stamp)
         SELECT moved.id, ref.kind, ref.id, $2 + ref.n
         FROM moved, unnest($3::text[], $4) WITH ORDINALITY AS ref (kind, id, n)
         ON CONFLICT (id, kind, "userId") DO UPDATE SET stamp = excluded.stamp`,
        [userId, stampBase(head, now), refs.map(({ kind }) => kind), refs.map(({ id }) => id)],
      );
    }
  }
}
