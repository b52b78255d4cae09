import { randomUUID } from 'node:crypto';
import type { PullAnswer } from '@cardfold/core/protocol';
import { put, type Id } from '@cardfold/core/rows';
import {
  newsOf,
  parentsOf,
  pullAnswer,
  referencesOf,
  refsToStamp,
  stampBase,
  World,
  type Notice,
  type Pointer,
  type Stamp,
  type Write,
} from '@cardfold/core/sync';

interface Feed {
  head: Stamp;
  /** In stamp order, which is the order of insertion. */
  pointers: Map<string, Pointer>;
}

/** Every synced row and feed. A write runs from start to end with no `await`, so it needs no lock. */
export class MemoryRows {
  readonly world = new World();
  private readonly feeds = new Map<Id, Feed>();

  constructor(private readonly now: () => number) {}

  write<Answer>(userId: Id, rule: (write: Write) => Answer): Answer {
    const write = this.draft(userId);
    const answer = rule(write);
    const { notices, histories } = newsOf(this.world, write.world);
    this.stamp(notices.concat(histories.flatMap((account) => this.historyOf(account))));
    write.world.commit();
    if (!this.world.get('user', userId)) this.feeds.delete(userId);
    return answer;
  }

  draft(userId: Id): Write {
    return { world: this.world.draft(), userId, now: this.now(), newId: randomUUID };
  }

  pull(userId: Id, since: Stamp): PullAnswer {
    const pointers = [...(this.feeds.get(userId)?.pointers.values() ?? [])].filter(
      ({ stamp }) => stamp > since,
    );
    return pullAnswer(this.world, userId, since, pointers, this.now());
  }

  private historyOf({ userId, id: accountId }: Notice): Notice[] {
    return (['instalmentPlan', 'transaction'] as const)
      .flatMap((kind) => this.world.all(kind).map((row) => put(kind, row)))
      .filter((change) => !change.row.deleted && parentsOf(change).some(({ id }) => id === accountId))
      .flatMap((change) => [
        { kind: change.kind, id: change.row.id },
        ...referencesOf(change).filter(({ kind }) => kind === 'category'),
      ])
      .map(({ kind, id }) => ({ userId, kind, id }));
  }

  private stamp(notices: Notice[]): void {
    for (const userId of new Set(notices.map((notice) => notice.userId))) {
      const feed = this.feeds.get(userId) ?? { head: 0, pointers: new Map() };
      this.feeds.set(userId, feed);
      feed.head = stampBase(feed.head, this.now());
      for (const { kind, id } of refsToStamp(notices, userId)) {
        feed.pointers.delete(kind + id);
        feed.pointers.set(kind + id, { kind, id, stamp: ++feed.head });
      }
    }
  }
}
