const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const NEVER_SHARED = ['goal', 'goalContribution', 'note'];

/** The start of the name of an account or category that its owner keeps to themselves. */
export const PRIVATE = 'Private';
export const isPrivate = ({ name }) => name?.startsWith(PRIVATE) ?? false;

export const idsIn = (value): string[] => JSON.stringify(value).match(UUID) ?? [];

/** What users saved and what crossed the wire, recorded apart from the code under test. */
export class Journal {
  /** Each has `changes`, `userId`, and `sendings`: the stamp and outcome of every time it reached a server. */
  edits = [];
  faults = [];
  counts = {};
  /** Who made each account, category, goal, contribution and note. */
  owners = new Map();
  sessions = new Map();
  private secrets = new Set();
  private households = new Map();

  count(what: string) {
    this.counts[what] = (this.counts[what] ?? 0) + 1;
  }

  /** A device sends back fields that it does not know, so `edit` names these rows whatever their stamp. */
  begin(userId, changes) {
    const marked = changes.map(({ kind, row }) => ({ kind, row: { ...row, edit: this.edits.length } }));
    const edit = { userId, changes: marked, madeFrom: changes.map(({ row }) => row), sendings: [] };
    this.edits.push(edit);
    for (const { kind, row } of changes) {
      if ('ownerId' in row) this.owners.set(row.id, userId);
      if (NEVER_SHARED.includes(kind) || isPrivate(row)) this.secrets.add(row.id);
    }
    return edit;
  }

  editOf(changes) {
    return this.edits[changes[0].row.edit];
  }

  async signIn(device, request) {
    const answer = await request;
    this.sessions.set(answer.token, answer.user.id);
    this.households.set(answer.user.id, device.household);
    return answer;
  }

  async push(groups, request) {
    const record = (outcomeOf) =>
      groups.forEach((changes, at) =>
        this.editOf(changes).sendings.push({ stamp: changes[0].row.updatedAt, outcome: outcomeOf(at) }),
      );
    try {
      const answer = await request;
      record((at) => answer.rejected.find(({ group }) => group === at)?.code ?? 'taken');
      return answer;
    } catch (error) {
      record(() => (error.code === 'forbidden' ? 'forbidden' : 'unknown'));
      throw error;
    }
  }

  /** Every answer is searched, since a leak counts even if a later answer takes it back. */
  async pull(token, request) {
    const answer = await request;
    const reader = this.sessions.get(token);
    if (answer.more) this.count('full pages');
    for (const id of new Set(idsIn(answer))) {
      const owner = this.owners.get(id) ?? id;
      if (owner === reader || !this.households.has(owner)) continue;
      if (this.secrets.has(id) || this.households.get(owner) !== this.households.get(reader))
        this.faults.push(`${id} of ${owner} leaked to ${reader}`);
    }
    return answer;
  }
}
