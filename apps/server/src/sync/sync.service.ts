import type { PullAnswer, PullRequest, PushAnswer, PushRequest } from '@cardfold/core/protocol';
import type { Change, Id } from '@cardfold/core/rows';
import { applyPush, pullAnswer, readGroups, referencesOf, stampOf, World } from '@cardfold/core/sync';
import { Injectable } from '@nestjs/common';
import { DataSource, MoreThan } from 'typeorm';
import { UserEntity } from '../database/entities/people.ts';
import { RowStore } from '../database/row-store.ts';
import { Clock } from '../surroundings.ts';
import { FeedStore } from './feed-store.ts';
import { SyncedRows } from './synced-rows.ts';
import { idsOf, WorldLoader } from './world-loader.ts';

@Injectable()
export class SyncService {
  constructor(
    private readonly database: DataSource,
    private readonly rows: SyncedRows,
    private readonly clock: Clock,
  ) {}

  async pull(userId: Id, request: PullRequest): Promise<PullAnswer> {
    const since = stampOf(request.since);
    const hasNews = await this.database.manager.existsBy(UserEntity, { id: userId, head: MoreThan(since) });
    if (!hasNews) return pullAnswer(new World(), userId, since, [], this.clock.now());

    return this.database.transaction('REPEATABLE READ', async (manager) => {
      const pointers = await new FeedStore(manager).pointersAfter(userId, since);
      const loader = new WorldLoader(new RowStore(manager));
      await loader.refs(pointers);
      await loader.usesOf(othersCategories(loader.world, userId));
      return pullAnswer(await loader.complete(), userId, since, pointers, this.clock.now());
    });
  }

  push(userId: Id, request: PushRequest): Promise<PushAnswer> {
    const groups = readGroups(request);
    const changes = groups.flatMap((group) => group ?? []);
    return this.rows.write({
      userId,
      load: (loader) => loadForPush(loader, userId, changes),
      rule: (write) => applyPush(write, groups),
    });
  }
}

const othersCategories = (world: World, userId: Id): Id[] =>
  world
    .all('category')
    .filter(({ ownerId }) => ownerId !== null && ownerId !== userId)
    .map(({ id }) => id);

async function loadForPush(loader: WorldLoader, userId: Id, changes: Change[]): Promise<void> {
  const { world } = loader;
  const pushed = changes.map(({ kind, row }) => ({ kind, id: row.id }));
  await loader.refs([...pushed, ...changes.flatMap(referencesOf)]);
  await loader.by(
    'transaction',
    'instalmentPlanId',
    world.all('instalmentPlan').map(({ id }) => id),
  );
  await loader.by(
    'goalContribution',
    'goalId',
    world.all('goal').map(({ id }) => id),
  );
  await loader.furtherEntriesOf(idsOf(pushed, 'account').filter((id) => world.get('account', id)));
  const edited = idsOf(pushed, 'category').filter((id) => world.get('category', id)?.ownerId === userId);
  await loader.usesOf([...edited, ...othersCategories(world, userId)]);
}
