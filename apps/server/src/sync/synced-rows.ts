import { randomUUID } from 'node:crypto';
import type { Id } from '@cardfold/core/rows';
import { newsOf, type Write } from '@cardfold/core/sync';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { isLostRace } from '../database/faults.ts';
import { lockName } from '../database/locks.ts';
import { RowStore } from '../database/row-store.ts';
import { Clock } from '../surroundings.ts';
import { FeedStore } from './feed-store.ts';
import { WorldLoader } from './world-loader.ts';

const MOST_LOST_RACES = 3;

export interface Job<Answer> {
  userId: Id;
  /** Writes about an address take turns, since it may have no user to lock. */
  address?: string;
  /** Gathers what the rule needs, besides the user. */
  load?(loader: WorldLoader): Promise<unknown>;
  rule(write: Write): Answer;
  /** More work for the same transaction. */
  finish?(manager: EntityManager, answer: Answer): Promise<unknown>;
}

/** The one way in which synced rows are written: lock, load, run core's rule, store, and tell the feeds. */
@Injectable()
export class SyncedRows {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {}

  async write<Answer>(job: Job<Answer>): Promise<Answer> {
    const others: Id[] = [];
    let lostRaces = 0;
    for (;;) {
      try {
        const outcome = await this.database.transaction((manager) => this.attempt(manager, job, others));
        if ('answer' in outcome) return outcome.answer;
        // Locking them now would break the id order, so the write starts again, each time with more users.
        others.push(...outcome.unlocked);
      } catch (error) {
        if (!isLostRace(error) || ++lostRaces > MOST_LOST_RACES) throw error;
      }
    }
  }

  /** The rule's answer as things stand, with nothing locked or stored. */
  async preview<Answer>(job: Job<Answer>): Promise<Answer> {
    return (await this.run(new RowStore(this.database.manager), job)).answer;
  }

  private async attempt<Answer>(
    manager: EntityManager,
    job: Job<Answer>,
    others: Id[],
  ): Promise<{ answer: Answer } | { unlocked: Set<Id> }> {
    const [rows, feed] = [new RowStore(manager), new FeedStore(manager)];
    if (job.address) await lockName(manager, job.address);
    const heads = await feed.lockHeads(job.userId, others);

    const { before, after, answer } = await this.run(rows, job);
    // A user whom this write creates has no row to lock, and nobody else knows them yet.
    if (!heads.has(job.userId)) heads.set(job.userId, 0);
    const { notices, histories } = newsOf(before, after);
    const unlocked = new Set(notices.map(({ userId }) => userId).filter((userId) => !heads.has(userId)));
    if (unlocked.size > 0) return { unlocked };

    // Read before saving, which may remove the accounts.
    const history = await feed.historyOf(histories);
    await rows.save(before, after);
    await feed.stamp(notices.concat(history), heads, this.clock.now());
    await job.finish?.(manager, answer);
    return { answer };
  }

  private async run<Answer>(rows: RowStore, job: Job<Answer>) {
    const loader = new WorldLoader(rows);
    await loader.by('user', 'id', [job.userId]);
    await job.load?.(loader);
    const before = await loader.complete();
    const after = before.draft();
    const answer = job.rule({ world: after, userId: job.userId, now: this.clock.now(), newId: randomUUID });
    return { before, after, answer };
  }
}
