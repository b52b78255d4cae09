import {
  isRepeat,
  MOST_DRAFTS,
  withChoice,
  withTrace,
  type Draft,
  type DraftEdit,
  type SourceApp,
  type Trace,
} from '@cardfold/core/drafts';
import type { Id } from '@cardfold/core/rows';
import { readAllJson, readJson, removeKeys, writeJson, type KeyValueStore } from '../../services/storage';
import { DRAFTS_FOLDER } from '../../sync/user-folder';
import { draftsChanged, NO_DRAFTING, type Drafting, type StoredDrafts } from '../slices/drafts';
import { sessionOf, type Thunk } from '../store';

// Outside DRAFTS_FOLDER, where every key counts as a draft.
const DRAFTING = 'drafting';
const TRACES = 'draft-traces';
const LOCK = 'drafts';

const keyOf = (id: Id) => DRAFTS_FOLDER + id;

const readTraces = async (folder: KeyValueStore) => (await readJson<Trace[]>(folder, TRACES)) ?? [];

async function readStored(folder: KeyValueStore): Promise<StoredDrafts> {
  const drafting = await readJson<Drafting>(folder, DRAFTING);
  // Start-up lists no keys for someone who has never turned drafting on.
  const pending = drafting ? await readAllJson<Draft>(folder, DRAFTS_FOLDER) : [];
  return { drafting: drafting ?? NO_DRAFTING, pending: pending.sort((a, b) => (a.id < b.id ? 1 : -1)) };
}

/** Runs one change at a time against what is on disk, and then shows what is on disk. */
const change =
  (task?: (folder: KeyValueStore, stored: StoredDrafts) => Promise<void>): Thunk =>
  async (dispatch, getState, runtime) => {
    const session = sessionOf(runtime);
    await runtime.services.storage.exclusive(LOCK, async () => {
      await task?.(session.folder, await readStored(session.folder));
      const stored = await readStored(session.folder);
      const { drafting, pending } = getState().drafts;
      if (session === runtime.session && JSON.stringify(stored) !== JSON.stringify({ drafting, pending }))
        dispatch(draftsChanged(stored));
    });
  };

export const loadDrafts = (): Thunk => change();

const changeDrafting = (edit: (drafting: Drafting) => Partial<Drafting>) =>
  change((folder, { drafting }) => writeJson(folder, DRAFTING, { ...drafting, ...edit(drafting) }));

export const switchDrafting = (on: boolean): Thunk => changeDrafting(() => ({ on }));

export const listApp = (app: SourceApp, listed: boolean): Thunk =>
  changeDrafting(({ apps }) => ({
    apps: [...apps.filter(({ id }) => id !== app.id), ...(listed ? [app] : [])],
  }));

export const countSecret = (): Thunk => changeDrafting(({ secrets }) => ({ secrets: secrets + 1 }));

/** Keeps a new draft, unless its payment has had one or too many are waiting. */
export const admitDraft = (draft: Draft): Thunk =>
  change(async (folder, { pending }) => {
    const waiting = pending.map(({ trace }) => trace);
    if (waiting.length >= MOST_DRAFTS || isRepeat(draft.trace, waiting, await readTraces(folder))) return;
    await writeJson(folder, keyOf(draft.id), draft);
  });

export const editDraft = (id: Id, edit: DraftEdit): Thunk =>
  change(async (folder, { pending }) => {
    const draft = pending.find((each) => each.id === id);
    if (draft) await writeJson(folder, keyOf(id), { ...draft, ...edit });
  });

/** The trace is written first, so that no crash lets a sweep bring the draft back. */
async function settle(folder: KeyValueStore, draft: Draft) {
  await writeJson(folder, TRACES, withTrace(await readTraces(folder), draft.trace));
  await removeKeys(folder, [keyOf(draft.id)]);
}

export const discardDraft = (draft: Draft): Thunk => change((folder) => settle(folder, draft));

/** Follows the saving of the draft's entry. */
export const approveDraft = (draft: Draft, accountId: Id | null): Thunk =>
  change(async (folder, { drafting }) => {
    await settle(folder, draft);
    if (!accountId) return;
    await writeJson(folder, DRAFTING, {
      ...drafting,
      choices: withChoice(drafting.choices, draft, accountId),
    });
  });

/** Undoes an approval or a discard. */
export const reopenDraft = (draft: Draft): Thunk =>
  change((folder) => writeJson(folder, keyOf(draft.id), draft));
