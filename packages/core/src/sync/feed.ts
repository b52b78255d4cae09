import { PULL_PAGE_ROWS, type PullAnswer } from '../protocol/index.ts';
import { KINDS, type Id, type RowRef } from '../rows/index.ts';
import { isBuiltInCategory } from './references.ts';
import { Visibility } from './visibility.ts';
import type { World } from './world.ts';

/** A place in one user's feed, in microseconds since 1970. */
export type Stamp = number;

export interface Pointer extends RowRef {
  stamp: Stamp;
}

/** A row that one user must pull again. */
export interface Notice extends RowRef {
  userId: Id;
}

/** A write stamps its n-th row with this plus n, so stamps rise even when the clock steps back. */
export const stampBase = (head: Stamp, now: number): Stamp => Math.max(head, now * 1000);

/** One user's rows among the notices: each once, and after the rows that it refers to. */
export function refsToStamp(notices: Notice[], userId: Id): RowRef[] {
  const idsByKind = new Map(KINDS.map((kind) => [kind, new Set<Id>()]));
  for (const notice of notices) if (notice.userId === userId) idsByKind.get(notice.kind)?.add(notice.id);
  return [...idsByKind].flatMap(([kind, ids]) => [...ids].map((id) => ({ kind, id })));
}

const cursorOf = (stamp: Stamp): string =>
  new Date(Math.floor(stamp / 1000)).toISOString().replace('Z', `${String(stamp % 1000).padStart(3, '0')}Z`);

export function stampOf(cursor: string | undefined): Stamp {
  if (cursor === undefined) return 0;
  const microseconds = /\.\d{3}(\d{1,3})/.exec(cursor)?.[1] ?? '';
  const stamp = Date.parse(cursor) * 1000 + Number(microseconds.padEnd(3, '0'));
  return Math.min(Math.max(stamp, 0), Number.MAX_SAFE_INTEGER);
}

/** `pointers` are those after `since`, in order. One more than a page tells that there is more. */
export function pullAnswer(
  world: World,
  userId: Id,
  since: Stamp,
  pointers: Pointer[],
  now: number,
): PullAnswer {
  const page = pointers.slice(0, PULL_PAGE_ROWS);
  const answer: PullAnswer = {
    changes: [],
    gone: [],
    cursor: cursorOf(page[page.length - 1]?.stamp ?? since),
    more: pointers.length > page.length,
    serverTime: new Date(now).toISOString(),
  };
  const visibility = new Visibility(world);
  for (const pointer of page) {
    const change = visibility.viewOf(pointer, userId);
    if (change) answer.changes.push(change);
    else answer.gone.push({ kind: pointer.kind, id: pointer.id });
  }
  return answer;
}

export interface News {
  notices: Notice[];
  /** Accounts that a user has gained or lost, and with them their entries, plans and categories. */
  histories: Notice[];
}

/** Who must hear of what, once the draft `after` is committed to `before`. */
export function newsOf(before: World, after: World): News {
  const [was, is] = [new Visibility(before), new Visibility(after)];
  const touched = after.touched();
  const regranted = (['budget', 'membership', 'account'] as const).flatMap((kind) =>
    before.all(kind).flatMap(({ id, deleted }) => {
      if (deleted) return [];
      const [old, current] = [was.audienceOf({ kind, id }), is.audienceOf({ kind, id })];
      return [...old, ...current]
        .filter((userId) => old.includes(userId) !== current.includes(userId))
        .map((userId) => ({ userId, kind, id }));
    }),
  );
  return {
    notices: [...noticesIn(before, was, touched), ...noticesIn(after, is, touched), ...regranted],
    histories: regranted.filter(({ kind }) => kind === 'account'),
  };
}

function noticesIn(world: World, visibility: Visibility, touched: RowRef[]): Notice[] {
  const notices: Notice[] = [];
  const tell = (userIds: Id[], { kind, id }: RowRef) => {
    for (const userId of userIds) notices.push({ userId, kind, id });
  };
  for (const ref of touched) {
    const audience = visibility.audienceOf(ref);
    tell(audience, ref);
    if (ref.kind === 'category') {
      // A deleted entry may be coming back at this moment, and would bring the category into view.
      tell(
        visibility.viewersOfEntries((entry) => entry.categoryId === ref.id && entry.deleted),
        ref,
      );
    }
    const categoryId = ref.kind === 'transaction' && world.get('transaction', ref.id)?.categoryId;
    if (categoryId && !isBuiltInCategory(categoryId)) {
      const ownerId = world.get('category', categoryId)?.ownerId;
      tell(
        audience.filter((userId) => userId !== ownerId),
        { kind: 'category', id: categoryId },
      );
    }
  }
  return notices;
}
