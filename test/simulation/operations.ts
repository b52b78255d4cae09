import { discardRefused, retryRefused } from '../../apps/mobile/src/store/actions/edits.ts';
import { withServer } from '../../apps/mobile/src/store/actions/session.ts';
import { changeSharing, deleteUser } from '../../apps/mobile/src/store/actions/sharing.ts';
import { selectRefusedGroups } from '../../apps/mobile/src/store/selectors/books.ts';
import { CLOCK_ERRORS_MS } from './device.ts';
import { EDITS, viewOf } from './edits.ts';
import { isPrivate } from './journal.ts';

// What can happen on a device. An operation that finds nothing to work on gives false, and is not counted.

function edit({ device, tab, view }) {
  const changes = view.dice.weighted(EDITS)(view);
  return Boolean(changes) && device.save(tab, changes);
}

const undo = ({ device, tab }) => device.undo?.tab === tab && device.save(tab, device.undo.changes);

/** Not awaited, so the next operations fall in the middle of it. */
async function sync({ device, tab }) {
  await device.syncing;
  device.syncing = device.sync(tab);
}

function reviewRefused({ device, tab, view: { dice, state } }) {
  const group = dice.pick(selectRefusedGroups(state));
  if (!group) return false;
  if (dice.oneIn(3)) return tab.store.dispatch(retryRefused(group.id));
  device.journal.editOf(group.changes).discarded = true;
  return tab.store.dispatch(discardRefused(group.id));
}

const sharing =
  (callOf) =>
  ({ device, tab, view }) => {
    const call = device.network !== 'offline' && callOf(view, device);
    return Boolean(call) && tab.store.dispatch(changeSharing(call));
  };

const invite = sharing(({ dice, own }, { household, email }) => {
  const [budget] = own('budget');
  if (!budget) return (backend) => backend.createBudget({ name: 'Home' });
  const invitation = {
    email: dice.pick(household.filter((other) => other !== email)),
    role: dice.oneIn(4) ? 'viewer' : 'editor',
  };
  return (backend) => backend.invite(budget.id, invitation);
});

const share = sharing(({ dice, own, tables }) => {
  const account = dice.pick(own('account').filter((each) => !isPrivate(each)));
  const budget = dice.pick(Object.values(tables.budget));
  if (!account || !budget) return null;
  return account.budgetId && dice.oneIn(3)
    ? (backend) => backend.unshareAccount(account.budgetId, account.id)
    : (backend) => backend.shareAccount(budget.id, account.id);
});

const part = sharing(({ dice, tables, userId }) => {
  const member = dice.pick(Object.values(tables.membership).filter(({ status }) => status === 'active'));
  const budget = tables.budget[member?.budgetId];
  if (!budget) return null;
  if (budget.ownerId !== userId) return (backend) => backend.dropMember(budget.id, userId);
  return member.userId === userId
    ? (backend) => backend.removeBudget(budget.id)
    : (backend) => backend.dropMember(budget.id, member.userId);
});

const changeNetwork = ({ device }) => (device.network = device.dice.oneIn(4) ? 'offline' : 'flaky');
const setClock = ({ device }) => (device.clockError = device.dice.pick(CLOCK_ERRORS_MS));
const planCrash = ({ device }) => (device.disk.writesUntilCrash = device.dice.below(25));
const expireToken = ({ tab }) => tab.store.dispatch(withServer(({ backend }) => backend.signOut()));
const deleteAccount = ({ tab }) => tab.store.dispatch(deleteUser());

const OPERATIONS = [
  [1100, ['edits', edit]],
  [50, ['undos', undo]],
  [480, ['syncs', sync]],
  [30, ['refusals reviewed', reviewRefused]],
  [50, ['budgets and invitations', invite]],
  [50, ['accounts shared or unshared', share]],
  [10, ['members or budgets gone', part]],
  [70, ['network changes', changeNetwork]],
  [30, ['clock changes', setClock]],
  [40, ['crashes planned', planCrash]],
  [4, ['tokens expired', expireToken]],
  [1, ['users deleted', deleteAccount]],
];

/** Does one thing on the device, and tells whether there was anything to do. */
export async function operate(device): Promise<boolean> {
  const { dice, journal } = device;
  if (device.disk.crashed) {
    journal.count('crashes');
    await device.recover();
  }
  const tab = dice.pick(device.tabs);
  const isSignedIn = () => tab.store.getState().session.user !== null;
  if (!isSignedIn()) device.undo = null;
  const [name, operation] = isSignedIn() ? dice.weighted(OPERATIONS) : ['sign-ins', () => device.signIn(tab)];
  try {
    if ((await operation({ device, tab, view: viewOf(tab, dice) })) === false) return false;
    journal.count(name);
  } catch (error) {
    // The user is told of these, and nothing counts as saved.
    if (!error.code && !device.disk.crashed && isSignedIn()) throw error;
    if (!isSignedIn()) device.network = 'flaky';
    journal.count('attempts that failed');
  }
  return true;
}
