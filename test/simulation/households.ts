import { put } from '@cardfold/core/rows';
import { changeSharing } from '../../apps/mobile/src/store/actions/sharing.ts';
import { anAccount } from '../../packages/core/test/builders.ts';
import { aCard } from '../../packages/core/test/card-builders.ts';
import { Device } from './device.ts';
import { diceOf } from './dice.ts';
import { PRIVATE } from './journal.ts';

/** For each person, the number of tabs on each of their devices. */
const HOUSEHOLDS = [
  { maya: [1, 2], jonas: [1, 1], oma: [1] },
  { elif: [1, 2], can: [1] },
  { olga: [1], pavel: [1] },
];

export function devicesOf(seed, surroundings) {
  const emailOf = (person) => `${person}@example.com`;
  return HOUSEHOLDS.flatMap((people) => {
    const household = Object.keys(people).map(emailOf);
    return Object.entries(people).flatMap(([person, tabCounts]) =>
      tabCounts.map((tabCount, at) => {
        const name = `${person}'s device ${at + 1}`;
        const dice = diceOf(`${seed} ${name}`);
        return new Device({ ...surroundings, name, email: emailOf(person), household, tabCount, dice });
      }),
    );
  });
}

/** Each household starts with one budget, and each of its devices shares a card that a private account pays. */
export async function moveIn(devices) {
  const budgets = new Map();
  for (const device of devices) {
    const {
      household,
      tabs: [tab],
    } = device;
    const call = (request) => tab.store.dispatch(changeSharing(request));
    if (!budgets.has(household)) {
      const { id } = await call((backend) => backend.createBudget({ name: 'Home' }));
      budgets.set(household, id);
      for (const email of household.slice(1))
        await call((backend) => backend.invite(id, { email, role: 'editor' }));
    }
    const kept = anAccount({ id: tab.newId(), ownerId: null, name: PRIVATE });
    const card = aCard({ id: tab.newId(), ownerId: null, payFromAccountId: kept.id });
    for (const account of [kept, card]) await device.save(tab, [put('account', account)]);
    await call((backend) => backend.shareAccount(budgets.get(household), card.id));
  }
}
